import type { privacy as english } from '../en/privacy';

export const privacy: typeof english = {
  title: 'Confidentialité',
  phone: {
    title: 'Sur ce téléphone',
    text: 'Une copie de vos données, pour fonctionner hors ligne, et votre session dans le stockage sécurisé. Rien n’entre dans les sauvegardes. La déconnexion efface tout.',
  },
  server: {
    title: 'Sur le serveur de Dayward',
    text: 'Vos données, l’audio des briefs, les e-mails et réunions synchronisés et le texte des fichiers joints. Les mots de passe de messagerie et d’agenda sont chiffrés et illisibles pour l’application. Aucun autre utilisateur n’y a accès.',
  },
  model: {
    title: 'Ce qui est transmis à l’IA',
    text: 'Vos chats, pièces jointes, débriefs et scénarios, les données utiles pour y répondre ou rédiger un brouillon ou une fiche, des articles, et les phrases d’e-mails qui ressemblent à une promesse. Le modèle ne peut rien envoyer ni modifier.',
  },
  voice: {
    title: 'Voix',
    text: 'Le texte de chaque brief est transmis au serveur vocal qui le lit. La dictée passe par la reconnaissance vocale de votre téléphone ; Dayward ne garde aucun enregistrement.',
  },
  domains: {
    title: 'Domaines privés',
    text: 'Les e-mails échangés avec ces domaines ne sont jamais transmis au modèle.',
    label: 'Domaine',
    invalid: 'Saisissez un domaine comme exemple.fr.',
    remove: '{{domain}} : retirer',
  },
  export: {
    all: 'Exporter mes données',
    allDetail: 'Tout, dans un fichier JSON',
    busy: 'Collecte de vos données…',
    contacts: 'Exporter les contacts',
    contactsDetail: 'Dans un fichier vCard',
  },
  delete: {
    title: 'Supprimer toutes les données',
    warning:
      'Votre compte et tout son contenu seront supprimés du serveur et de tous vos appareils, sans retour possible. Votre boîte mail et votre agenda ne sont pas touchés.',
    prompt: 'Saisissez {{word}} pour confirmer',
    confirm: 'Tout supprimer',
  },
  permissions: {
    faceId: 'Dayward utilise Face ID pour déverrouiller l’application.',
    microphone: 'Dayward utilise le micro quand vous dictez un message ou un débrief.',
    speech: 'Dayward transcrit ce que vous dictez.',
    photos: 'Dayward ouvre la photo que vous choisissez de joindre à un chat.',
  },
};
