const ADVERBS =
  '(?: (?:also|just|then|now|soon|still|first|both|always|kind of|sort of|of course|(?!(?:rep|supp|app|comp|re|f)ly)\\w+ly))*';
const FUTURE =
  "(?:'ll| will| shall|(?:'m| am|'re| are)" + ADVERBS + ' (?:going to|gonna|planning to))';
/** What people undertake to do for one another. Weaker cues count only before one of these. */
const DEED =
  '(?:send|e-?mail|mail|forward|share|post|call|phone|ring|text|ping|contact|ask|check|double[ -]check|verify|confirm|find out|investigate|look (?:at|into|up|over|through|for)|(?:take|have) a look|review|read|write|draft|prepare|put together|come up with|come back|get back|get (?:it|you|that|this|them|those|in touch)|give (?:you|him|her|them) an? (?:call|ring|update|answer|pointer)|bring|take (?:care|you)|handle|do (?:it|that|this|so)|fix|update|change|replace|finish|arrange|organi[sz]e|schedule|book|set up|sort|introduce|pay|sign|submit|deliver|provide|follow up|reach out|work on|(?:talk|speak|chat) (?:to|with)|try (?:it|that)|think about|figure out|go (?:through|over)|dig|make sure|remind|notify|add|test|rerun|redo|revise|edit|print|upload|order|invite)';

const WILL = new RegExp(`\\b(i|we)${ADVERBS}${FUTURE}${ADVERBS}(?: |$)`, 'g');
/** "I can" offers, except before verbs of perceiving and opining, and in "all I can do". */
const CAN = new RegExp(
  `(?<!\\b(?:as|all|best|least|\\w*thing|any ?way|whatever|glad) )\\b(i)${ADVERBS} (?:can|could)${ADVERBS} (?!(?:\\w+ly )?(?:i|have|use|do with|only|also|just|see|hear|imagine|picture|tell|say|think|believe|remember|recall|assure|confirm that|relate|live|accept|recommend)\\b)`,
  'g',
);
const WILL_WITHOUT_SUBJECT = new RegExp(
  `^(?:and |so )?will${ADVERBS} (?:${DEED}|do|let you|keep you|revert)\\b`,
);
const PLEDGE = new RegExp(
  `\\b(?:i|we)${ADVERBS} (?:promise|commit|undertake|plan|intend|aim|volunteer)(?: you)? to (?!not|never)|\\b(?:my|our) (?:plan|next step) is to|\\bi'm on it|leave (?:it|that|this) (?:with|to) me|consider it done|\\bi (?:won't|will not) forget to|\\bi (?:still )?owe you (?!one\\b|a lot|so much|an apology)`,
);
const OFFER = new RegExp(
  `(?:\\bi${ADVERBS}(?: should|(?:'ve| have)? got to| have to| need to| must|(?:'m| am|'d be| would be) (?:happy|glad|willing) to)|\\blet me|^(?:happy|glad) to)${ADVERBS}(?: try (?:to|and))? ${DEED}\\b`,
  'g',
);
const ARRANGED =
  /\b(?:(?:^|(?:i'm|i am|we're|we are) )(?:send|call|mail|deliver|submitt|shipp|bring|pay)ing(?! (?:is|was|costs?|about|regarding)\b)|you(?:'ll| will| should) (?:have(?! to| \w+e[dn]\b)|get|receive|hear)|(?:^|you can )expect (?:it|my|our|the)|(?:i|we) (?:should|expect to) have (?:it|them|that|the|an?)|will be (?:with you|in your inbox|on your desk))\b/;
const THROUGH_OTHERS = new RegExp(
  `\\b(?:my|our) (?:\\w+ )?(?:team|office|assistant|colleague) will${ADVERBS} ${DEED}\\b`,
);

/** Negation, and states and feelings, which are foreseen and not promised. */
const NO_DEED =
  /^(?:not|never|no longer|hardly|need|want|know|understand|appreciate|miss|love|like|enjoy|regret|admit|bet|guess|assume|say(?: that|$)|lose|fail|end up|run (?:into|out)|encounter|hit|face|feel|wait|await|see(?: you|$)|have (?:a lot|more|less|no|time|trouble|problems?|fun)|be(?! (?:\w+ing|in touch|sure to|there|right back|(?:able|happy|glad) to)))\b/;
/** What befalls the writer, such as a journey. */
const CIRCUMSTANCE =
  /^(?:be (?:travell?ing|flying|leaving|working (?:from|remotely))|have (?:only )?(?:limited|little)|pass$|have been |turn \d|\w+ nothing\b|(?:the|an?|my|our|your) )/;
const SHARED_FORECAST = /^(?:we|have to|see|get into|be (?:talking|seeing|getting))\b/;
const DOUBT =
  /(?:\b(?:if|unless|whether|how|when|so that|hope|hopefully|afraid)|(?:\bdoubt|\bunlikely|\bno (?:way|chance)|\bnever (?:said|promised)|(?:n't|\bnot|cannot) (?:\w+ )?(?:think|believe|sure|know|promise|guarantee|say))(?: that)?) $/;

function isFirm(clause: string, { index }: RegExpExecArray): boolean {
  return !DOUBT.test(clause.slice(0, index));
}

export function promisesInEnglish(clause: string, saysWhen: () => boolean): boolean {
  const saysWill = [...clause.matchAll(WILL), ...clause.matchAll(CAN)].some((match) => {
    const rest = clause.slice(match.index + match[0].length);
    const isForecast =
      NO_DEED.test(rest) ||
      CIRCUMSTANCE.test(rest) ||
      (match[1] === 'we' && SHARED_FORECAST.test(rest));
    return !isForecast && isFirm(clause, match);
  });
  return (
    saysWill ||
    WILL_WITHOUT_SUBJECT.test(clause) ||
    PLEDGE.test(clause) ||
    THROUGH_OTHERS.test(clause) ||
    [...clause.matchAll(OFFER)].some((match) => isFirm(clause, match)) ||
    (ARRANGED.test(clause) && saysWhen())
  );
}
