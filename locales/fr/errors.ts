import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  unexpected: 'Un problème est survenu. Réessayez.',
  network: 'Dayward est injoignable. Vérifiez votre connexion et réessayez.',
  invalidInput: 'Certaines données ne sont pas valides. Vérifiez-les et réessayez.',
  signedOut: 'Votre session a expiré. Reconnectez-vous.',
  accountDeleted: 'Ce compte a été supprimé.',
  notFound: 'Cet élément n’existe plus.',
  storageFull: 'Cet appareil manque d’espace. Gardez Dayward ouvert jusqu’à la synchronisation.',
  dial: {
    badAddress: 'Ce n’est pas une adresse web. Elle doit commencer par https://.',
    privateAddress: 'Cette adresse est sur un réseau privé, que Dayward ne contacte pas.',
    unknownHost: 'Aucun serveur ne porte ce nom. Vérifiez l’orthographe.',
    unreachable: 'Ce serveur ne répond pas.',
    timeout: 'Ce serveur a mis trop de temps à répondre.',
    certificate: 'Le certificat de ce serveur n’est pas fiable.',
    tooLarge: 'Le contenu de cette adresse dépasse {{megabytes}} Mo.',
    tooManyRedirects: 'Cette adresse redirige trop de fois.',
  },
  model: {
    invalid: 'Réponse illisible, réessayez',
    timeout: 'L’assistant a mis trop de temps à répondre. Réessayez.',
    busy: 'L’assistant est occupé. Réessayez dans une minute.',
    unavailable: 'L’assistant est indisponible. Réessayez plus tard.',
    allowance: 'Vous avez épuisé votre quota d’IA du jour. Il se renouvelle à minuit.',
  },
  fileTooLarge: '« {{name}} » dépasse {{megabytes}} Mo.',
};
