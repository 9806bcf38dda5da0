/** "on" is an English word too, so it counts only where a French clause begins. */
const SUBJECT = "(?:\\b(?:je |j'|nous )|(?:^|\\b(?:et|puis|donc|alors) |qu')on )";
const PRONOUNS = "(?:(?:me|te|se|nous|vous|le|la|les|lui|leur|y|en) |[mtsl]')*";
const NEAR_FUTURE = `\\b(?:je vais|nous allons|on va|je compte|nous comptons)(?: (?:donc|aussi|bien|\\w+ment))* ${PRONOUNS}`;

/** States, and verbs whose present tense ends like a future. */
const NO_DEED =
  '(?:ser|aur|pourr|devr|saur|verr|voudr|comprendr|regretter|attendr|partir)(?:ai|ons|a)\\b|(?:(?:esp|pref|consid|sugg|g|recup|reit|op|adh)er|desir|(?:at|re)?tir|admir|rencontr|montr|(?:r|conc)?entr|enregistr|(?:de)?livr|(?:en)?cadr)ons\\b';
const PLEDGES = [
  `${SUBJECT}${PRONOUNS}(?!${NO_DEED})\\w+(?:[eidtr]|[ei]v|clu)r(?:ai|ons|a)\\b`,
  `${NEAR_FUTURE}(?!etre|avoir|devoir|pouvoir|encore|super)\\w+(?:er|ir|re)\\b`,
  `${SUBJECT}${PRONOUNS}(?:promets|promettons|engage a|engageons a)\\b`,
  `${SUBJECT}(?:m'|nous |s')(?:en )?(?:occup|charg)(?:e|e?ons)\\b`,
  `${SUBJECT}${PRONOUNS}(?:tiens|tenons|tient) (?:au courant|informe)`,
  `${SUBJECT}(?:reviens|revenons|revient) vers (?:vous|toi)$`,
].map((source) => new RegExp(source));
const WILL_NOT_FAIL =
  /\b(?:je|nous) (?:ne manquer|n'oublier)(?:ai|ons) pas d|\bcompte[rz]? sur (?:moi|nous)\b(?<!pas .*)/;
/** The present tense promises only together with a time to come. */
const PRESENT = new RegExp(
  `${SUBJECT}${PRONOUNS}(?:(?:r?envo[iy]|transmet|remet|r?appel|(?:re)?contact|prepar|regard|verifi|fai|revien|reven|repond|donn|livr|pai|pay|regl|sign|termin|finalis|fini|reli|partag|apport|ecri|pass|reserv|occup|communiqu|adress|confirm(?=e (?:ca|cela)\\b)|(?:re)?di)[ltvs]?(?:e|s|t|ons|sons)?|peux|pouvons)\\b|\\b(?:vous|tu) ${PRONOUNS}(?:recevr|aur)(?:ez|as)\\b(?! besoin)`,
);
const SOON =
  /\b(?:bientot|des que|au plus vite|rapidement|tres vite|tout a l'heure|tout de suite|sous peu|plus tard|prochainement|sans faute)\b/;
const NO_PROMISE =
  /\b(?:ne |n'|pas\b|jamais|peut-etre|ci-joint|piece jointe|si (?:je|j'|nous|on)\b|rappel(?:le|ons) qu\w*|(?:fais|faisons) suite|doute que|espere que)/;

/** A negation after one of these does not deny what came before it. */
const SUBORDINATE = / (?:si|s'il|qui|car|parce qu\w*)\b.*/;

export function promisesInFrench(clause: string, saysWhen: () => boolean): boolean {
  return promises(clause, saysWhen) || promises(clause.replace(SUBORDINATE, ''), saysWhen);
}

function promises(clause: string, saysWhen: () => boolean): boolean {
  if (WILL_NOT_FAIL.test(clause)) return true;
  if (NO_PROMISE.test(clause)) return false;
  return (
    PLEDGES.some((pledge) => pledge.test(clause)) ||
    (PRESENT.test(clause) && (SOON.test(clause) || saysWhen()))
  );
}
