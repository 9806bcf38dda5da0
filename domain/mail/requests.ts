import type { SyncedMessage } from '@/types/message';

import { foldText } from '../fold-text';
import { sentencesOf } from '../promises/sentences';

function anyOf(...patterns: string[]): RegExp {
  return new RegExp(`\\b(?:${patterns.join('|')})`);
}

/** A question mark that ends a sentence, and is not part of a link. */
const QUESTION = /\?(?![\w%&=])/;
const REQUEST = anyOf(
  "(please|kindly) (?!find|see|note|do not|don't|feel free|delete|excuse)",
  '(can|could|would) you\\b|let (me|us) know|get back to (me|us)|(need|await|waiting for) your',
  "merci d(e|') ?(me |m'|nous |bien vouloir|confirmer|valider)|s'il (vous|te) plait",
  '(dites|dis|tenez|tiens|envoyez|envoie|confirmez)-(moi|nous)|(besoin de|attente de) (votre|vos|ton|ta) ',
  "(pouvez|pourriez)-vous|(peux|pourrais)-tu|veuillez (?!trouver|agreer|recevoir|noter|accepter|croire|(m'|nous )?excuser)",
  'bitte (?!beachten|finden|entschuldigen)|bescheid\\b|(brauche|benotige)n? (ihre|deine)',
  '^(konnt?en sie|(kannst|konntest) du)',
);
/** Greetings, offers of help and legal footers are worded as questions and requests too. */
const COURTESY = anyOf(
  "how are (you|things)( doing)?\\?|comment (allez-vous|vas-tu|ca va) ?\\?|wie geht('s| es)( dir| ihnen| euch)?\\?",
  '(if|should) you have (any )?(further |other )?questions|pour toute question|bei (weiteren |ruck)?fragen',
  'intended (recipient|addressee)|received this .{0,30}(in error|by mistake)|consider the environment',
  '(ce (message|courriel|mail)|cet e-?mail) par erreur|pas (le |son )?destinataire',
  '(nachricht|mail) irrtumlich|nicht der .{0,20}(adressat|empfanger)',
);

/** Whether a mail's new text puts a question or request to its reader. */
export function asksForAnswer({ subject, text }: Pick<SyncedMessage, 'subject' | 'text'>): boolean {
  // A reply's subject repeats the question that it answers.
  const ownSubject = /^\s*(re|aw|tr|wg|fwd?)\s?:/i.test(subject) ? '' : subject;
  const [aboveSignature = ''] = text.split('\n-- \n');
  return [ownSubject, ...sentencesOf(aboveSignature)]
    .map(foldText)
    .some((words) => (QUESTION.test(words) || REQUEST.test(words)) && !COURTESY.test(words));
}
