import { keyWordsOf } from '@/backend/model/relevance';
import { languageNames, localeCodes, type Locale } from '@/constants/locales';
import { wordsOf } from '@/domain/signals/keywords';

/** Whole words or phrases, in folded text without punctuation. */
function anyOf(patterns: string): RegExp {
  return new RegExp(`\\b(?:${patterns})\\b`, 'g');
}

const cues = {
  day: anyOf(
    'my (?:day|plate)|focus|to ?dos?|ma journee|a faire|mein tag|steht(?: heute)? an|zu tun',
  ),
  self: anyOf('about me|(?:de|sur) moi|uber mich'),
  pronoun: anyOf('him|her|he|she|lui|elle|ihm|ihn|ihr|er'),
  overdue: anyOf('overdue|late|slipped|retard|echu\\w*|uberfallig\\w*|verspatet'),
  owedToUser: anyOf('owes? me|owed|am i waiting|me doi\\w+|schulde[nt] mir|mir\\b.*schuldet'),
  userOwes: anyOf(
    'i (?:still )?owe|i promised?|je dois|ai (?:je )?promis|schulde ich|ich schulde|versprochen',
  ),
  commitments: anyOf(
    'commitments?|promises?|due|open|tasks?|priorit\\w+|urgent|engagements?|promesses?|en cours|en suspens|ouverts?|zusagen?|fallig\\w*|offen\\w*|aufgaben?',
  ),
  drafts: anyOf('drafts|approv\\w+|brouillons|valider|entwurfe|freig\\w+'),
  mail: anyOf('(?:e ?)?mails?|inbox|messages?|courriels?|posteingang|postfach'),
  newest: anyOf('latest|newest|recents?|arrived|derniers?|arrives?|neueste\\w*|angekommen'),
  meetings: anyOf(
    'meet\\w*|calendar|agenda|schedule|reunions?|rendez vous|termine?|treffe\\w*|kalender',
  ),
  quiet: anyOf(
    'quiet\\w*|drift\\w*|neglect\\w*|lost touch|reach out|silenc\\w+|plus de nouvelles|neglig\\w+|perdu de vue|still geworden|stillste\\w*|funkstille|vernachlassig\\w+',
  ),
  feeds: anyOf('feeds?|sources|flux|quellen'),
  scenarios: anyOf('s[cz]enari\\w+'),
  news: anyOf(
    'news|headlines?|happening|going on|actualites?|nouvelles|de neuf|neues|nachrichten|meldungen|schlagzeilen',
  ),
  file: anyOf('files?|documents?|pdf|attach\\w+|fichiers?|piece jointe|datei|dokument|anhang'),
  today: anyOf('today|aujourd hui|du jour|heute'),
  tomorrow: anyOf('tomorrow|demain|morgen'),
  summary: anyOf('sum|summar\\w+|resum\\w+|fassen|fasse|zusammen\\w*'),
  advice: anyOf('what should i|what now|next steps?|que (?:dois je )?faire|was soll\\w* ich'),
  thanks: anyOf('thanks?|merci|danke?'),

  saveMemo: anyOf(
    '^(?:note[sz]?|memo|notier\\w*|notiz)(?: sie| down)?|(?:save|make|take|write|enregistre\\w*|cree\\w*|speicher\\w*)\\b.{0,20}\\b(?:memo|note|notiz)|als (?:memo|notiz)',
  ),
  runScenario: anyOf(
    'what (?:\\w+ ){0,2}if|suppos\\w+|et si|t il si|was (?:\\w+ )?wenn|angenommen',
  ),
  addFeed: anyOf(
    'add|follow(?! ?up)|watch|monitor|subscribe|ajoute\\w*|suivez|suivre|surveille\\w*|hinzu\\w*|fuge\\w*|abonn\\w+|beobachte\\w*|verfolge\\w*',
  ),
  draftMail: anyOf(
    'chase|nudge|draft|write to|reply to|follow ?up|remind(?! me)|relance\\w*|redige\\w*|ecri[svr]\\w*|repond\\w+|nachfass\\w+|nachhak\\w+|entw[ei]rf\\w*|schreibe?n?|(?:be)?antworte\\w*|erinnere?n?(?! (?:sie )?mich)',
  ),
  completeCommitment: anyOf(
    'mark|done|finished|completed?|i (?:ve |have )?sent|marque\\w*|termine\\w*|(?:est|comme) fait|ai envoye|markier\\w+|erledigt|geschickt',
  ),
  logContact: anyOf(
    'log|spoke|talked|met|called|had (?:lunch|coffee|dinner|a call)|ai (?:parle|vu|appele|dejeune|rencontre)|gesprochen|getroffen|telefoniert|angerufen',
  ),
  createCommitment: anyOf(
    'remind me|(?:add|create|track) a (?:commitment|promise)|i (?:need|have) to|i must|i ll|will|promised|rappele?z? moi|rappelle moi|va|vais|promis|erinnere?n? (?:sie )?mich|ich (?:muss|werde)|wird',
  ),
};
export type Cue = keyof typeof cues;

const FILLER = anyOf(
  'please|help|aide|hilfe|pouvez|works?|travaille|arbeitet|tell|show|list|give|find|search|know|need|think|say|says|something|anything|everything|whose|whom|gone|wait\\w*|week|last|stand|following|contacts?|people|she|hi|hello|hey|ve|m|t|just|' +
    'plait|dites|montre\\w*|cherche\\w*|savez|quoi|quand|quelque|chose|attend\\w*|reponse|dois|donne|plus|semaine|sujet|bonjour|' +
    'bitte|zeig\\w*|such\\w*|wissen|weiss\\w*|warte\\w*|woche|stehen|steht|kontakte?|hallo',
);

export interface Understanding {
  locale: Locale;
  has: (...wanted: Cue[]) => boolean;
  isQuestion: boolean;
  /** What is left without the cues: names and subjects, folded. */
  subjects: string[];
}

export function localeOf(language: string): Locale {
  return localeCodes.find((code) => languageNames[code] === language) ?? 'en';
}

export function understand({
  question,
  language,
}: {
  question: string;
  language: string;
}): Understanding {
  const locale = localeOf(language);
  const text = wordsOf(question).join(' ');
  const rest = [...Object.values(cues), FILLER].reduce((left, cue) => left.replace(cue, ' '), text);
  return {
    locale,
    has: (...wanted) => wanted.some((cue) => text.search(cues[cue]) >= 0),
    isQuestion:
      /\?\s*$/.test(question) ||
      /^(?:wh\w+|how|qu(?:e|i|el\w*|and)?|w(?:as|e[rnm]|ie|ann|elche\w*))\b/.test(text),
    subjects: [...new Set(keyWordsOf(rest, locale))],
  };
}

/** The words of `text` that are among `subjects`, as they were typed. */
export function asTyped(text: string, subjects: string[]): string[] {
  const words = text.match(/[\p{L}\p{N}]+/gu) ?? [];
  return [...new Set(words.filter((word) => subjects.includes(wordsOf(word).join())))];
}

export function namesIn(text: string, subjects: string[]): string[] {
  return asTyped(text, subjects).filter((word) => /^\p{Lu}/u.test(word));
}
