import type { calendar as english } from '../en/calendar';

export const calendar: typeof english = {
  title: 'Connecter un agenda',
  reconnectTitle: 'Reconnecter',
  kinds: {
    caldav: 'Compte CalDAV',
    link: 'Lien d’agenda',
  },
  about: {
    caldav:
      'Pour iCloud, Fastmail, Nextcloud et les autres serveurs CalDAV. Dayward ne fait que lire vos agendas.',
    link: 'Dans Google Agenda, copiez l’adresse secrète iCal depuis les paramètres de l’agenda. Dans Outlook, publiez l’agenda et copiez son lien ICS.',
  },
  address: {
    caldav: 'Adresse du serveur',
    link: 'Lien ICS ou webcal',
  },
  username: 'Nom d’utilisateur',
  password: 'Mot de passe',
  passwordHint: 'iCloud, Fastmail et Yahoo demandent un mot de passe d’application.',
  kept: {
    caldav:
      'Le mot de passe est conservé chiffré sur le serveur de Dayward, pour que l’agenda se synchronise la nuit.',
    link: 'Le lien est conservé chiffré sur le serveur de Dayward, pour que l’agenda se synchronise la nuit.',
  },
  connect: 'Connecter',
  offline: 'Repassez en ligne pour connecter un agenda.',
  connected_one: 'Agenda connecté, avec {{count}} événement.',
  connected_other: 'Agenda connecté, avec {{count}} événements.',
  partlyRead_one: 'Agenda connecté. {{count}} événement aux dates illisibles a été ignoré.',
  partlyRead_other: 'Agenda connecté. {{count}} événements aux dates illisibles ont été ignorés.',
  errors: {
    address: 'Saisissez une adresse web, comme calendar.example.com.',
    username: 'Saisissez votre nom d’utilisateur. C’est souvent votre adresse e-mail.',
    password: 'Saisissez le mot de passe.',
    login:
      'Le serveur d’agenda a refusé ce nom ou ce mot de passe. Il faut peut-être un mot de passe d’application.',
    notCalDav:
      'Aucun serveur CalDAV ne répond à cette adresse. Pour un lien ICS, choisissez Lien d’agenda.',
    noCalendars: 'Ce compte n’a aucun agenda.',
    unencrypted: 'Le serveur d’agenda demande une connexion non chiffrée, ce que Dayward refuse.',
    server: 'Le serveur d’agenda a répondu par une erreur. Réessayez plus tard.',
    linkNeedsLogin:
      'Ce lien demande une identification. Utilisez le lien secret de l’agenda, ou un compte CalDAV.',
    linkGone:
      'Ce lien ne mène à aucun agenda. Copiez-le à nouveau depuis les paramètres de l’agenda.',
    notACalendar:
      'Ce n’est pas un fichier iCalendar (ICS). Le lien de la page web d’un agenda ne convient pas.',
    cutShort: 'Le fichier de l’agenda est tronqué et n’a pas été lu.',
    tooMany: 'Cet agenda est trop volumineux. Connectez-en un plus petit par sa propre adresse.',
    tooManyAccounts: 'Vous pouvez connecter jusqu’à {{most}} agendas. Déconnectez-en un d’abord.',
  },
};
