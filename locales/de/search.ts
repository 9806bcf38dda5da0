import type { search as english } from '../en/search';

export const search: typeof english = {
  title: 'Suche',
  field: 'Alles durchsuchen',
  offline: 'Es wird nur auf diesem Gerät gesucht.',
  failed: 'Nur dieses Gerät konnte durchsucht werden.',
  cut: 'Die Anfrage ist lang, daher zählt nur ihr Anfang.',
  scope: 'Suchbereich',
  everything: 'Alles',
  more: 'Mehr',
  start: {
    title: 'Alles wiederfinden',
    message: 'Eine Suche für Notizen, E-Mails, Kontakte, Zusagen, Termine, Briefings und Chats.',
    noWords:
      'Geben Sie ein Wort, einen Namen oder eine Zahl ein. Satzzeichen werden nicht gesucht.',
  },
  none: {
    title: 'Nichts gefunden',
    message: 'Jedes Wort muss vorkommen. Versuchen Sie weniger Wörter oder nur Wortanfänge.',
  },
  types: {
    contact: 'Kontakte',
    memo: 'Memos',
    scribe: 'Dokumente',
    commitment: 'Zusagen',
    mail: 'E-Mails',
    meeting: 'Termine',
    conversation: 'Chats',
    attachment: 'Anhänge',
    brief: 'Briefings',
    fact: 'Fakten',
    scenario: 'Szenarien',
  },
};
