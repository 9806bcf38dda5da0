import type { debrief as english } from '../en/debrief';

export const debrief: typeof english = {
  title: 'Nachbereitung',
  new: 'Neue Nachbereitung',
  groups: {
    kept: 'Für später',
    toRecord: 'Noch offen',
    saved: 'Gespeichert',
  },
  empty: {
    title: 'Nichts nachzubereiten',
    message:
      'Erzählen Sie nach einem Termin, was war. Dayward findet Notizen, Zusagen und Nachfass-Mails.',
  },
  account: 'Ihr Bericht',
  placeholder: 'Was wurde beschlossen? Wer hat was zugesagt, und bis wann?',
  keptAsYouGo: 'Wird laufend gesichert, auch für später.',
  offline: 'Ihr Bericht bleibt erhalten. Schließen Sie ihn ab, sobald Sie online sind.',
  read: 'Notizen und Zusagen finden',
  review: 'Was speichern?',
  backToAccount: 'Ihr Bericht bleibt erhalten, Ihre Änderungen an den Ergebnissen nicht.',
  kinds: {
    commitments: 'Zusagen',
    followUps: 'Nachfass-Mails',
    notes: 'Notizen',
    facts: 'Zum Merken',
  },
  edit: {
    commitments: 'Zusage bearbeiten',
    followUps: 'Nachfass-Mail bearbeiten',
    notes: 'Notiz bearbeiten',
    facts: 'Fakt bearbeiten',
  },
  wording: 'Wortlaut',
  person: 'Person',
  due: 'Frist',
  noDueDate: 'Ohne Frist',
  owe: 'Von mir',
  owed: 'An mich',
  quote: '„{{quote}}“',
  draftTo: 'Entwurf an {{name}}',
  draftsWait: 'Nichts wird ohne Ihre Freigabe gesendet.',
  nothing: {
    title: 'Nichts gefunden',
    message: 'Gehen Sie zurück und ergänzen Sie etwas, oder speichern Sie den Bericht so.',
  },
  saved: 'Diese Nachbereitung ist gespeichert.',
  deleted: 'Nachbereitung gelöscht.',
  remove: {
    title: 'Nachbereitung löschen?',
    message:
      'Ihr Bericht wird gelöscht. Daraus gespeicherte Notizen, Zusagen, Entwürfe und Fakten bleiben.',
  },
  errors: {
    empty: 'Sagen oder schreiben Sie zuerst, was war.',
    tooLong:
      'Nur die ersten {{most}} Zeichen werden gesichert. Kürzen Sie den Bericht, um fortzufahren.',
    noRecipient: 'Wählen Sie, wer diese Mail erhält.',
  },
};
