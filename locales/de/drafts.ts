import type { drafts as english } from '../en/drafts';

export const drafts: typeof english = {
  needsConnection: 'Gehen Sie online, um einen Entwurf zu erstellen.',
  errors: {
    decided: 'Dieser Entwurf wurde bereits freigegeben oder abgelehnt.',
    changed:
      'Dieser Entwurf hat sich inzwischen geändert und wurde daher nicht gesendet. Lesen Sie ihn erneut und geben Sie ihn dann frei.',
    senderChanged:
      'Dieser Entwurf ginge nun von {{address}} aus und wurde daher nicht gesendet. Geben Sie ihn erneut frei, wenn das passt.',
    noRecipient: 'Geben Sie zuerst die E-Mail-Adresse des Empfängers ein.',
    badAddress: '„{{address}}“ ist keine E-Mail-Adresse.',
    tooManyCc: 'Ein Entwurf kann bis zu {{most}} Adressen in Kopie haben.',
    empty: 'Schreiben Sie zuerst die Nachricht.',
    notApproved: 'Nur ein freigegebener Entwurf kann gesendet werden.',
    unverified:
      'Verbinden Sie zum Senden Ihr Postfach oder bestätigen Sie Ihre Adresse, indem Sie sich einmal per E-Mail-Link anmelden.',
    dailyCap:
      'Dayward sendet täglich bis zu {{most}} E-Mails für Sie. Verbinden Sie Ihr Postfach oder geben Sie den Entwurf morgen frei.',
    private: 'Diese E-Mail betrifft eine Domain, die Sie vom Assistenten fernhalten.',
    maybeSent:
      'Diese E-Mail wurde möglicherweise gesendet: Der Mailserver hat sie nie bestätigt. Fragen Sie beim Empfänger nach, bevor Sie es erneut versuchen.',
    interrupted: 'Der Versand wurde vor dem Start unterbrochen. Es wurde nichts gesendet.',
    login:
      'Ihr Postfach hat die Anmeldung abgelehnt. Verbinden Sie es unter „Verbundene Konten“ neu und versuchen Sie es erneut.',
    unreachable:
      'Es kam keine sichere Verbindung zum Mailserver zustande. Es wurde nichts gesendet.',
    deferred:
      'Der Mailserver kann diese E-Mail gerade nicht annehmen. Es wurde nichts gesendet. Versuchen Sie es in einigen Minuten erneut.',
    recipientRefused:
      'Der Mailserver hat den Empfänger abgelehnt. Prüfen Sie die Adresse und versuchen Sie es erneut.',
    refused: 'Der Mailserver hat diese E-Mail abgelehnt. Es wurde nichts gesendet.',
  },
  template: {
    subject: 'Kurze Nachricht',
    formal: {
      greeting: 'Guten Tag {{name}},',
      closing: 'Mit freundlichen Grüßen',
      reply: 'vielen Dank für Ihre Nachricht.',
      reminder: 'ich komme auf „{{topic}}“ zurück. Könnten Sie mir sagen, wie der Stand ist?',
      update:
        'ein kurzer Zwischenstand zu „{{topic}}“: Ich habe es nicht vergessen. Vielen Dank für Ihre Geduld.',
      followup: 'ich möchte an „{{topic}}“ anknüpfen. Ich freue mich auf Ihre Einschätzung.',
      reconnect:
        'ich hoffe, es geht Ihnen gut. Hätten Sie in den nächsten Wochen Zeit für ein Gespräch?',
    },
    informal: {
      greeting: 'Hallo {{name}},',
      closing: 'Viele Grüße',
      reply: 'danke für deine Nachricht.',
      reminder: 'ich komme auf „{{topic}}“ zurück. Kannst du mir sagen, wie der Stand ist?',
      update:
        'ein kurzer Zwischenstand zu „{{topic}}“: Ich habe es nicht vergessen. Danke für deine Geduld.',
      followup: 'ich möchte an „{{topic}}“ anknüpfen. Ich freue mich auf deine Einschätzung.',
      reconnect:
        'ich hoffe, es geht dir gut. Hast du in den nächsten Wochen Zeit für ein Gespräch?',
    },
  },
  title: 'Entwurf',
  offline: 'Sie können bearbeiten, aber nicht freigeben.',
  promise: 'Ohne Ihre Freigabe wird nichts gesendet.',
  approve: 'Freigeben',
  noSubject: 'Kein Betreff',
  preparing: {
    title: 'Ihr Entwurf entsteht',
    failed: 'Kein Entwurf erstellt',
  },
  kinds: {
    reply: 'Antwort',
    reminder: 'Erinnerung',
    update: 'Zwischenstand',
    followup: 'Nachfass-Mail',
    reconnect: 'Kontaktpflege',
  },
  status: {
    approved: 'Freigegeben',
    sending: 'Wird gesendet',
    sent: 'Gesendet',
    rejected: 'Abgelehnt',
    failed: 'Nicht gesendet',
    maybeSent: 'Möglicherweise gesendet',
  },
  why: {
    title: 'Warum dieser Entwurf',
    someone: 'Jemand',
    reply: '{{name}} hat Ihnen zu „{{about}}“ geschrieben.',
    reminder: '{{name}} schuldet Ihnen noch: „{{about}}“.',
    update: '{{name}} wartet auf Sie: „{{about}}“.',
    followup: 'Sie wollten nachfassen: „{{about}}“.',
    reconnect: 'Sie wollten sich wieder bei {{name}} melden.',
    received: 'Die E-Mail kam am {{date}}.',
    due: 'Zugesagt war es bis {{date}}.',
    lastContact: 'Der letzte Kontakt war am {{date}}.',
    automatic: 'Keeper hat diese Erinnerung wegen des Verzugs entworfen.',
  },
  warnings: {
    newerMail: 'In diesem Verlauf gibt es eine neuere E-Mail als diesen Entwurf.',
    readNewerMail: 'Zuerst lesen',
    closed: 'Diese Zusage wurde inzwischen abgeschlossen.',
    noAddress:
      'Für {{name}} fehlt noch die E-Mail-Adresse. Geben Sie sie bei „An“ ein. Nach dem Senden wird sie im Kontakt gespeichert.',
    template:
      'Der Assistent hat diesen Entwurf nicht formuliert. Er beginnt mit einem Standardtext, den Sie anpassen können.',
  },
  fields: {
    from: 'Von',
    to: 'An',
    cc: 'Cc',
    subject: 'Betreff',
    body: 'Nachricht',
    toPlaceholder: 'E-Mail-Adresse',
    relayed: 'Antworten gehen an {{address}}.',
  },
  rewrite: {
    shorter: 'Kürzer',
    warmer: 'Herzlicher',
    firmer: 'Bestimmter',
    done: 'Entwurf umgeschrieben',
  },
  reject: {
    action: 'Ablehnen',
    title: 'Entwurf ablehnen?',
    reason: 'Grund (optional)',
    hint: 'Nur Sie sehen ihn.',
    confirm: 'Entwurf ablehnen',
  },
  resend: {
    title: 'Erneut senden?',
    message: 'Falls die erste E-Mail angekommen ist, erhält der Empfänger sie womöglich doppelt.',
    confirm: 'Erneut senden',
  },
  outcome: {
    sent: 'Gesendet am {{date}} um {{time}}.',
    rejected: 'Abgelehnt am {{date}} um {{time}}.',
    reason: 'Grund: {{reason}}',
    serverReply: 'Seine Antwort: „{{reply}}“',
    refused:
      'Der Mailserver hat diese Empfänger abgelehnt, sie haben nichts erhalten: {{addresses}}',
  },
};
