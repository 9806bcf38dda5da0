import type { Locale } from '@/constants/locales';

const ENGLISH_TASK =
  /^(?:send|call|introduce|share|prepare|confirm|finish|write|get|give|bring|pay|ask|arrange|follow up|look into|circulate|submit|deliver|provide|finali[sz]e|approve|renew|invite|forward|(?:book|review|draft|sign|return|check|update|schedule|email|read)(?= (?:the|an?) )) /iu;
const FRENCH_TASK =
  /^(?:r?envoyer|r?appeler|présenter|partager|préparer|confirmer|finaliser|terminer|écrire|rédiger|relire|réserver|signer|vérifier|valider|transmettre|payer|régler|organiser|mettre|faire|fournir|répondre|donner|demander|inviter) /iu;
const GERMAN_TASK =
  / (an|ab|auf|ein|vor|zu|zurück|nach|weiter|frei)?(schicken|senden|rufen|stellen|bereiten|bestätigen|schreiben|unterschreiben|buchen|prüfen|liefern|reichen|leiten|geben|klären|teilen|zahlen|überweisen|erstellen|laden)$/u;
const GERMAN_ARTICLE = /^(?:Der|Die|Das|Den|Dem|Eine?[nmr]?|Bei|Mit|Alle) /u;
/** In the brief's own sentence, "my" and "you" would point at the wrong person. */
const NOT_TO_BE_WOVEN_IN =
  /[.:;?!]|(?:^| )(?:i|me|my|you|your|mon|ma|mes|vous|votre|vos|ich|mir|mein\p{L}*|ihnen|dir)(?![\p{L}])/iu;

function uncapitalised(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}

const infinitives: Record<Locale, (text: string) => string | false> = {
  en: (text) => ENGLISH_TASK.test(text) && `to ${uncapitalised(text)}`,
  fr: (text) =>
    FRENCH_TASK.test(text) && `${/^[aeéiou]/iu.test(text) ? 'd’' : 'de '}${uncapitalised(text)}`,
  de: (text) =>
    GERMAN_TASK.test(text) &&
    !/ und | oder /u.test(text) &&
    text
      .replace(GERMAN_ARTICLE, uncapitalised)
      .replace(GERMAN_TASK, (_verb, prefix, stem) =>
        prefix ? ` ${prefix}zu${stem}` : ` zu ${stem}`,
      ),
};

/**
 * "Send the deck" as "to send the deck", which fits into a sentence. Empty unless the text is
 * plainly a task; any other is quoted after a colon, which is never wrong.
 */
export function asInfinitive(text: string, locale: Locale): string {
  return (!NOT_TO_BE_WOVEN_IN.test(text) && infinitives[locale](text)) || '';
}
