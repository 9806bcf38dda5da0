import type { feeds as english } from '../en/feeds';

export const feeds: typeof english = {
  currentEvents: 'Aktuelles',
  errors: {
    addressMissing: 'Geben Sie die Adresse einer Website oder eines Feeds ein.',
    titleMissing: 'Geben Sie dem Feed einen Namen.',
    keywordTooLong:
      'Ein Stichwort darf höchstens 100 Zeichen haben. Trennen Sie Stichwörter mit Kommas.',
    tooManyKeywords: 'Ein Feed darf höchstens 30 Stichwörter haben.',
    notAFeed: 'Das ist kein RSS-, Atom- oder JSON-Feed.',
    noFeedFound: 'Diese Seite ist kein Feed, und die Website bietet keinen an.',
    gone: 'Unter dieser Adresse gibt es nichts. Der Feed ist vielleicht umgezogen.',
    refused: 'Diese Website verweigert Dayward den Zugriff.',
    throttled: 'Diese Website bittet Dayward, es später zu versuchen.',
    serverFault: 'Diese Website hat gerade ein Problem (Fehler {{status}}).',
    noCurrentEvents:
      'Dieser Server bietet keine aktuellen Meldungen. Fügen Sie stattdessen einen Feed hinzu.',
    duplicate: 'Sie beobachten das bereits als „{{title}}“.',
    limit: 'Sie können höchstens {{most}} Feeds beobachten. Entfernen Sie zuerst einen.',
    notOpml: 'Diese Datei ist kein OPML. Exportieren Sie Ihre Feeds in Ihrem Reader als OPML.',
  },
};
