import type { drafts as english } from '../en/drafts';

export const drafts: typeof english = {
  needsConnection: 'Reconnectez-vous pour préparer un brouillon.',
  errors: {
    decided: 'Ce brouillon a déjà été approuvé ou rejeté.',
    changed:
      'Ce brouillon a changé depuis votre lecture et n’a donc pas été envoyé. Relisez-le, puis approuvez-le.',
    senderChanged:
      'Ce brouillon partirait désormais de {{address}} et n’a donc pas été envoyé. Approuvez-le à nouveau si cela vous convient.',
    noRecipient: 'Ajoutez d’abord l’adresse e-mail du destinataire.',
    badAddress: '« {{address}} » n’est pas une adresse e-mail.',
    tooManyCc: 'Un brouillon peut compter jusqu’à {{most}} adresses en copie.',
    empty: 'Rédigez d’abord le message.',
    notApproved: 'Seul un brouillon approuvé peut être envoyé.',
    unverified:
      'Pour envoyer, connectez votre boîte mail ou confirmez votre adresse en vous connectant une fois avec un lien reçu par e-mail.',
    dailyCap:
      'Dayward envoie jusqu’à {{most}} e-mails par jour pour vous. Connectez votre boîte mail ou approuvez ce brouillon demain.',
    private: 'Cet e-mail concerne un domaine que vous tenez à l’écart de l’assistant.',
    maybeSent:
      'Cet e-mail a peut-être été envoyé : le serveur ne l’a jamais confirmé. Vérifiez auprès du destinataire avant de réessayer.',
    interrupted: 'L’envoi a été interrompu avant de commencer. Rien n’a été envoyé.',
    login:
      'Votre boîte mail a refusé la connexion. Reconnectez-la dans Comptes connectés, puis réessayez.',
    unreachable:
      'Aucune connexion sécurisée au serveur de messagerie n’a pu être établie. Rien n’a été envoyé.',
    deferred:
      'Le serveur ne peut pas accepter cet e-mail pour le moment. Rien n’a été envoyé. Réessayez dans quelques minutes.',
    recipientRefused: 'Le serveur a refusé le destinataire. Vérifiez l’adresse, puis réessayez.',
    refused: 'Le serveur a refusé cet e-mail. Rien n’a été envoyé.',
  },
  template: {
    subject: 'Quelques nouvelles',
    formal: {
      greeting: 'Bonjour {{name}},',
      closing: 'Bien à vous,',
      reply: 'Merci pour votre message.',
      reminder:
        'Je reviens vers vous au sujet de « {{topic}} ». Pourriez-vous me dire où cela en est ?',
      update: 'Un mot au sujet de « {{topic}} » : je ne l’ai pas oublié. Merci de votre patience.',
      followup: 'Je fais suite à notre échange au sujet de « {{topic}} ». Votre avis m’intéresse.',
      reconnect:
        'J’espère que vous allez bien. Auriez-vous un moment pour échanger dans les prochaines semaines ?',
    },
    informal: {
      greeting: 'Bonjour {{name}},',
      closing: 'À bientôt,',
      reply: 'Merci pour ton message.',
      reminder: 'Je reviens vers toi au sujet de « {{topic}} ». Peux-tu me dire où ça en est ?',
      update: 'Un mot au sujet de « {{topic}} » : je ne l’ai pas oublié. Merci de ta patience.',
      followup: 'Je fais suite à notre échange au sujet de « {{topic}} ». Ton avis m’intéresse.',
      reconnect:
        'J’espère que tu vas bien. Aurais-tu un moment pour échanger dans les prochaines semaines ?',
    },
  },
  title: 'Brouillon',
  offline: 'Vous pouvez modifier, mais pas approuver.',
  promise: 'Rien n’est envoyé sans votre approbation.',
  approve: 'Approuver',
  noSubject: 'Sans objet',
  preparing: {
    title: 'Rédaction en cours',
    failed: 'Aucun brouillon créé',
  },
  kinds: {
    reply: 'Réponse',
    reminder: 'Relance',
    update: 'Point d’étape',
    followup: 'Suivi',
    reconnect: 'Reprise de contact',
  },
  status: {
    approved: 'Approuvé',
    sending: 'Envoi en cours',
    sent: 'Envoyé',
    rejected: 'Rejeté',
    failed: 'Non envoyé',
    maybeSent: 'Peut-être envoyé',
  },
  why: {
    title: 'Pourquoi ce brouillon',
    someone: 'Quelqu’un',
    reply: '{{name}} vous a écrit au sujet de « {{about}} ».',
    reminder: '{{name}} a promis : « {{about}} ».',
    update: '{{name}} attend ce que vous avez promis : « {{about}} ».',
    followup: 'Vous souhaitiez donner suite : « {{about}} ».',
    reconnect: 'Vous souhaitiez reprendre contact avec {{name}}.',
    received: 'L’e-mail est arrivé le {{date}}.',
    due: 'L’échéance a été fixée au {{date}}.',
    lastContact: 'Votre dernier échange date du {{date}}.',
    automatic: 'Keeper a préparé cette relance en raison du retard.',
  },
  warnings: {
    newerMail: 'Ce fil contient un e-mail plus récent que ce brouillon.',
    readNewerMail: 'Le lire d’abord',
    closed: 'Cet engagement a été clos depuis la rédaction du brouillon.',
    noAddress:
      '{{name}} n’a pas encore d’adresse e-mail. Saisissez-la dans le champ « À » : elle sera ajoutée au contact après l’envoi.',
    template:
      'L’assistant n’a pas rédigé ce brouillon. Il part d’un texte type, que vous pouvez modifier.',
  },
  fields: {
    from: 'De',
    to: 'À',
    cc: 'Cc',
    subject: 'Objet',
    body: 'Message',
    toPlaceholder: 'Adresse e-mail',
    relayed: 'Les réponses iront à {{address}}.',
  },
  rewrite: {
    shorter: 'Plus court',
    warmer: 'Plus chaleureux',
    firmer: 'Plus ferme',
    done: 'Brouillon réécrit',
  },
  reject: {
    action: 'Rejeter',
    title: 'Rejeter ce brouillon ?',
    reason: 'Motif (facultatif)',
    hint: 'Il reste privé.',
    confirm: 'Rejeter le brouillon',
  },
  resend: {
    title: 'Le renvoyer ?',
    message:
      'Si le premier e-mail est bien arrivé, le destinataire risque de le recevoir deux fois.',
    confirm: 'Renvoyer',
  },
  outcome: {
    sent: 'Envoyé le {{date}} à {{time}}.',
    rejected: 'Rejeté le {{date}} à {{time}}.',
    reason: 'Motif : {{reason}}',
    serverReply: 'Sa réponse : « {{reply}} »',
    refused: 'Le serveur a refusé ces destinataires, qui ne l’ont pas reçu : {{addresses}}',
  },
};
