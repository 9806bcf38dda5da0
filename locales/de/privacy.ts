import type { privacy as english } from '../en/privacy';

export const privacy: typeof english = {
  title: 'Datenschutz',
  phone: {
    title: 'Auf diesem Telefon',
    text: 'Eine Kopie Ihrer Daten, damit Dayward offline funktioniert, und Ihre Sitzung im sicheren Speicher. Beides bleibt aus Backups heraus und wird beim Abmelden gelöscht.',
  },
  server: {
    title: 'Auf dem Dayward-Server',
    text: 'Ihre Einträge, das Audio der Briefings, synchronisierte E-Mails und Termine sowie der Text angehängter Dateien. Passwörter für Postfach und Kalender sind verschlüsselt und für keine App lesbar. Andere Nutzer sehen nichts davon.',
  },
  model: {
    title: 'Was das KI-Modell erhält',
    text: 'Ihre Chats, Anhänge, Nachbereitungen und Szenarien, die Einträge, die für Antworten, Entwürfe oder Gesprächskarten nötig sind, Meldungen sowie Sätze aus E-Mails, die nach einer Zusage klingen. Das Modell kann nichts senden oder ändern.',
  },
  voice: {
    title: 'Stimme',
    text: 'Der Text jedes Briefings geht an den Sprachserver, der ihn vorliest. Diktate übernimmt die Spracherkennung Ihres Telefons; Dayward speichert keine Aufnahme.',
  },
  domains: {
    title: 'Private Domains',
    text: 'E-Mails von oder an diese Domains erreichen das Modell nie.',
    label: 'Domain',
    invalid: 'Geben Sie eine Domain wie beispiel.de ein.',
    remove: '{{domain}}: entfernen',
  },
  export: {
    all: 'Meine Daten exportieren',
    allDetail: 'Alles, als JSON-Datei',
    busy: 'Ihre Daten werden gesammelt …',
    contacts: 'Kontakte exportieren',
    contactsDetail: 'Als vCard-Datei',
  },
  delete: {
    title: 'Alle Daten löschen',
    warning:
      'Ihr Konto und alle Inhalte werden vom Server und von all Ihren Geräten entfernt. Das lässt sich nicht rückgängig machen. Ihr Postfach und Ihr Kalender bleiben unberührt.',
    prompt: 'Zur Bestätigung {{word}} eingeben',
    confirm: 'Alles löschen',
  },
  permissions: {
    faceId: 'Dayward verwendet Face ID, um die App zu entsperren.',
    microphone:
      'Dayward verwendet das Mikrofon, wenn Sie eine Nachricht oder Nachbereitung diktieren.',
    speech: 'Dayward wandelt Ihr Diktat in Text um.',
    photos: 'Dayward öffnet das Foto, das Sie an einen Chat anhängen möchten.',
  },
};
