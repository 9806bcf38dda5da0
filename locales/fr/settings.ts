import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Réglages',
  groups: {
    you: 'Vous',
    briefs: 'Briefs',
    help: 'Aide',
    account: 'Compte',
  },
  name: 'Nom',
  nameHint: 'Il sert à vous saluer dans les briefs et figure sur vos e-mails.',
  signature: 'Signature',
  signatureHint: 'Elle termine chaque nouveau brouillon.',
  notSet: 'À compléter',
  language: 'Langue',
  accounts: 'Comptes connectés',
  accountsDetail: 'E-mail et agenda',
  morningTime: 'Brief du matin',
  eveningTime: 'Brief du soir',
  timeHint: 'Une heure à moins de 30 minutes s’applique dès le lendemain.',
  zone: {
    title: 'Fuseau horaire',
    pinned: '{{zone}} · fixé',
    following: '{{zone}} · suit ce téléphone',
    follow: 'Suivre ce téléphone',
    followDetail: 'En voyage, les briefs arrivent à l’heure locale.',
    search: 'Chercher une ville',
    none: 'Aucun fuseau de ce nom. Essayez la grande ville la plus proche, sous son nom anglais.',
    current: 'Votre fuseau horaire est {{zone}}. Désactivez l’option pour en choisir un autre.',
  },
  yourData: 'Vos données',
  yourDataDetail: 'Stockage et export',
  replayTour: 'Revoir la visite guidée',
  unverified:
    'Votre adresse n’est pas encore confirmée. Confirmez-la pour protéger ce compte et envoyer des brouillons sans boîte mail.',
  sendCode: 'M’envoyer un code',
  signOut: 'Se déconnecter',
  signOutQuestion: 'Se déconnecter ?',
  signOutAnyway: 'Se déconnecter quand même',
  signOutMessage: 'Tout est synchronisé. La copie sur cet appareil sera effacée.',
  unsynced_one:
    '{{count}} modification non synchronisée sera perdue. Reconnectez-vous d’abord pour la garder.',
  unsynced_other:
    '{{count}} modifications non synchronisées seront perdues. Reconnectez-vous d’abord pour les garder.',
  overlong_one:
    '{{count}} note est trop longue pour être synchronisée et son dernier texte sera perdu. Raccourcissez-la ou partagez-la d’abord.',
  overlong_other:
    '{{count}} notes sont trop longues pour être synchronisées et leur dernier texte sera perdu. Raccourcissez-les ou partagez-les d’abord.',
};
