/** "ich schicke", "schicken wir", or a sentence that leaves its "ich" out. */
function firstPerson(stems: string): string {
  return `(?:\\bich (?:${stems})e?|\\bwir (?:${stems})e?n|\\b(?:${stems})(?:e? ich|e?n wir)|^(?:${stems})e(?= (?:mich|dir|ihnen|euch)))\\b`;
}

const FUTURE = new RegExp(firstPerson('werd'));
/** States, feelings and the passive, which are built with "werden" too. */
const NO_DEED =
  /\b(?:sein|(?<!fertig |erledigt )haben|mussen|konnen|brauchen|vermissen|sehen|(?:ab|an|auf|aus|ein|zu)?ge(?!ben|hen|stalten|nehmigen)\w+(?:t|en))$/;
const INFINITIVE = /(?:[^i]en|iehen|[elu]n|ern)(?:$| (?:und|wenn|sobald|bis)\b)/;
const PLEDGES = [
  firstPerson('versprech|ubernehm|erledig'),
  `${firstPerson('kummer|verpflicht')} (?:mich|uns)`,
  `${firstPerson('meld')} (?:mich|uns)(?: (?:wieder|dann|dazu|nochmal))*(?: bei (?:ihnen|dir|euch))?$`,
  `${firstPerson('geb|sag|halt')}.* (?:bescheid|auf dem laufenden)`,
  `${firstPerson('reich|liefer')}.* nach$`,
  `${firstPerson('komm')}.* (?:darauf zuruck|auf (?:sie|dich|euch) zu)$`,
  '^(?:(?:das |klar |gerne? )?mache? ich(?: gerne?)?|wird (?:erledigt|gemacht))$',
].map((source) => new RegExp(source));
/** The present tense promises only together with a time to come. */
const PRESENT = new RegExp(
  `${firstPerson('schick|(?:uber)?send|mail|meld|ruf|liefer|bring|geb|mach|pruf|uberpruf|klar|schau|seh|les|schreib|antwort|bereit|erstell|stell|leit|uberweis|(?:be)?zahl|buch|reservier|organisier|unterschreib|bestatig|uberarbeit|frag|(?:be)?sprech|komm|reich|lass|informier|besorg|setz|lad|teil|kontaktier|aktualisier|erganz')}|\\b(?:(?:sie|ihr|du) (?:erhalt|bekomm)\\w+|(?:erhalt|bekomm)\\w+ (?:sie|ihr|du))\\b`,
);
const OFFER = /\b(?:ich kann|kann ich|wir konnen|konnen wir) (?:es |das )?(?:ihnen|dir|euch) .*n$/;
const SOON =
  /\b(?:gleich|spater|nachher|bald|demnachst|umgehend|zeitnah|sofort|in kurze|schnellstmoglich|wie moglich|nachsten tagen)\b/;
const NO_PROMISE =
  /\b(?:nicht|nichts|nie|niemals|kein\w*|kaum|vielleicht|eventuell|hoffentlich|anbei|hiermit|heute wegen|im anhang|in der anlage)\b/;
/** Set phrases that have a promising verb and a day, and promise nothing. */
const IDIOM =
  /\b(?:urlaub|ferien|feierabend|krank)$|\b(?:sehen (?:wir )?uns$|sehen (?:wir )?uns (?!.* an$)|frage (?:ich )?mich|diese (?:e-mail|mail|nachricht)$|schreibe (?:ich )?(?:ihnen|dir|euch) (?:wegen|bezuglich)|bestatigen? (?:ich |wir )?(?:ihnen |dir |gerne? )*(?:den|unseren) termin am)/;

export function promisesInGerman(clause: string, saysWhen: () => boolean): boolean {
  if (NO_PROMISE.test(clause)) return false;
  return (
    (FUTURE.test(clause) && INFINITIVE.test(clause) && !NO_DEED.test(clause)) ||
    PLEDGES.some((pledge) => pledge.test(clause)) ||
    ((PRESENT.test(clause) || OFFER.test(clause)) &&
      !IDIOM.test(clause) &&
      (SOON.test(clause) || saysWhen()))
  );
}
