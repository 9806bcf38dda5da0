import type { feeds as english } from '../en/feeds';

export const feeds: typeof english = {
  currentEvents: 'Actualité',
  errors: {
    addressMissing: 'Saisissez l’adresse d’un site ou d’un flux.',
    titleMissing: 'Donnez un nom au flux.',
    keywordTooLong: 'Un mot-clé compte 100 caractères au plus. Séparez-les par des virgules.',
    tooManyKeywords: 'Un flux peut avoir 30 mots-clés au plus.',
    notAFeed: 'Ce n’est pas un flux RSS, Atom ou JSON.',
    noFeedFound: 'Cette page n’est pas un flux, et son site n’en propose aucun.',
    gone: 'Il n’y a rien à cette adresse. Le flux a peut-être été déplacé.',
    refused: 'Ce site refuse l’accès à Dayward.',
    throttled: 'Ce site demande à Dayward de revenir plus tard.',
    serverFault: 'Ce site rencontre un problème (erreur {{status}}).',
    noCurrentEvents: 'Ce serveur ne propose pas d’actualité. Ajoutez plutôt un site ou un flux.',
    duplicate: 'Vous suivez déjà ce flux sous le nom « {{title}} ».',
    limit: 'Vous pouvez suivre {{most}} flux au plus. Retirez-en un pour en ajouter un autre.',
    notOpml: 'Ce fichier n’est pas au format OPML. Exportez vos flux en OPML depuis votre lecteur.',
  },
};
