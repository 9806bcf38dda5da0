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
};
