import type { accounts as english } from '../en/accounts';

export const accounts: typeof english = {
  errors: {
    secretLost: 'Dayward n’a plus les identifiants de ce compte. Reconnectez-le.',
    wrongPassword: 'Le serveur a refusé cet identifiant et ce mot de passe.',
    appPassword:
      'Cette boîte exige un mot de passe d’application. Créez-en un dans ses réglages de sécurité et saisissez-le ici.',
    noPassword:
      'Cette boîte n’accepte pas de mot de passe. Elle ne peut être liée qu’en passant par son fournisseur.',
    tlsRequired:
      'Ce port ne propose pas le chiffrement choisi. Dayward ne se connecte que par TLS.',
    busy: 'Le serveur de messagerie est occupé. Réessayez dans quelques minutes.',
    signInEnded:
      'Le fournisseur n’accepte plus cette connexion. Reconnectez-vous avec cette adresse.',
    signInDenied: 'L’accès n’a pas été accordé : rien n’a été lié.',
    providerGone: 'La connexion par ce fournisseur n’est plus proposée.',
    providerDown:
      'La connexion du fournisseur ne fonctionne pas pour le moment. Réessayez plus tard.',
    tooMany: 'Vous pouvez lier jusqu’à {{most}} boîtes. Déconnectez-en une d’abord.',
  },
  title: 'Comptes connectés',
  syncNow: 'Synchroniser',
  needsConnection: 'Les comptes ne se modifient qu’en ligne.',
  status: {
    connected: 'Connecté',
    expired: 'Expiré',
    error: 'Erreur',
  },
  lastSync: 'Dernière synchro : {{when}}',
  progress: 'Lecture de vos e-mails, du plus récent au plus ancien : {{percent}} %',
  reconnect: 'Reconnecter',
  addMailbox: 'Connecter une boîte mail',
  addMailboxDetail: 'Tout fournisseur IMAP et SMTP',
  addCalendar: 'Connecter un agenda',
  addCalendarDetail: 'CalDAV ou une adresse ICS',
  empty: {
    title: 'Laissez Dayward se remplir',
    message:
      'Avec vos e-mails et votre agenda, il sait qui compte, ce qui attend et ce qui a été promis.',
  },
  disconnect: {
    action: 'Déconnecter',
    title: 'Déconnecter ce compte ?',
    email:
      'Dayward supprime ses identifiants pour {{label}} et les e-mails synchronisés. La boîte elle-même, vos contacts et vos engagements restent.',
    calendar:
      'Dayward supprime ses identifiants pour {{label}} et les réunions synchronisées. L’agenda lui-même et vos notes restent.',
  },
  found: {
    title: 'Trouvé dans vos e-mails',
    waiting_one: '{{count}} e-mail attend votre réponse',
    waiting_other: '{{count}} e-mails attendent votre réponse',
    promises_one: '{{count}} promesse à examiner',
    promises_other: '{{count}} promesses à examiner',
    people_one: '{{count}} personne à ajouter aux contacts',
    people_other: '{{count}} personnes à ajouter aux contacts',
  },
  connect: {
    title: 'Connecter une boîte',
    address: 'Adresse e-mail',
    password: 'Mot de passe de la boîte',
    appPassword: 'Mot de passe d’application',
    appPasswordHint:
      '{{name}} n’accepte pas ici votre mot de passe habituel. Créez un mot de passe d’application dans ses réglages de sécurité.',
    signInWith: 'Se connecter avec {{name}}',
    noSignIn:
      '{{name}} n’accepte aucun mot de passe venant d’autres applications, et ce serveur Dayward n’est pas configuré pour sa connexion. Utilisez une autre boîte ou adressez-vous à l’administrateur du serveur.',
    servers: 'Réglages des serveurs',
    filledIn: 'Renseignés pour {{name}}',
    username: 'Identifiant',
    imap: 'Réception (IMAP)',
    smtp: 'Envoi (SMTP)',
    bothServers: 'Réception et envoi',
    host: 'Serveur',
    port: 'Port',
    security: 'Chiffrement',
    verdict: '{{server}} : {{verdict}}',
    accepted: 'La connexion fonctionne.',
    submit: 'Connecter',
    secretNote:
      'Le serveur de Dayward conserve vos identifiants, chiffrés, afin de préparer votre brief pendant la nuit.',
    readingNote:
      'Il lit vos messages reçus et envoyés, ne marque rien comme lu et n’envoie que ce que vous approuvez.',
  },
  invalid: {
    address: 'Saisissez l’adresse complète de la boîte.',
    password: 'Saisissez le mot de passe.',
    username: 'Saisissez l’identifiant.',
    host: 'Saisissez le nom du serveur.',
    port: '1 à 65535',
  },
  prompt: {
    both: 'Connecter e-mails et agenda',
    email: 'Connecter votre boîte',
    calendar: 'Connecter votre agenda',
    why: 'Vos briefs connaîtront alors votre journée.',
  },
};
