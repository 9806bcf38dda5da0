import type { mail as english } from '../en/mail';

export const mail: typeof english = {
  title: 'Correspondent',
  message: 'Message',
  check: 'Relever les e-mails',
  tabs: {
    arrived: 'Reçus',
    waiting: 'À traiter',
    handled: 'Traités',
  },
  unlinked: {
    title: 'Connectez un compte e-mail.',
    message: 'Correspondent vous montrera ce qui attend votre réponse et mettra le reste de côté.',
  },
  empty: {
    arrived: {
      title: 'Rien de nouveau',
      message: 'Les e-mails personnels qui ne vous demandent rien apparaissent ici.',
    },
    waiting: {
      title: 'Personne n’attend',
      message: 'Les questions et les demandes restent ici jusqu’à votre réponse.',
    },
    handled: {
      title: 'Rien de traité pour l’instant',
      message:
        'Les e-mails déjà traités, les newsletters et les réponses automatiques sont rangés ici.',
    },
  },
  notSyncing: 'Cette boîte ne se synchronise pas',
  draftReply: 'Rédiger une réponse',
  markHandled: 'Marquer traité',
  markWaiting: 'À traiter',
  moveBack: 'Remettre dans « À traiter »',
  moved: {
    waiting: 'Déplacé dans « À traiter »',
    handled: 'Déplacé dans « Traités »',
  },
  reason: {
    newsletter: 'Newsletter ou liste de diffusion',
    notification: 'Notification automatique',
    autoReply: 'Réponse automatique',
    bounce: 'Un de vos e-mails n’a pas été remis',
    replied: 'Vous avez répondu',
    newerMail: 'Suivi d’un e-mail plus récent',
    filed: 'Archivé ou supprimé dans votre boîte',
    old: 'Plus de 30 jours',
    byUser: 'Vous l’avez marqué comme traité',
  },
  askKeeper: 'Demander à Keeper',
  thread: 'Aussi dans ce fil',
  you: 'Vous',
  unknownSender: 'Expéditeur inconnu',
  noSubject: 'Sans objet',
  headers: {
    from: 'De : {{addresses}}',
    to: 'À : {{addresses}}',
    cc: 'Cc : {{addresses}}',
    replyTo: 'Répondre à : {{addresses}}',
  },
  textKept: {
    start: 'Cet e-mail est long. La suite est dans votre boîte.',
    none: 'Dayward n’a que les en-têtes de cet e-mail. Son texte est dans votre boîte.',
  },
  noNewText: 'Cet e-mail n’a pas de texte propre. Ce qu’il cite ou transfère est dans votre boîte.',
};
