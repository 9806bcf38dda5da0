/** A directory's "Weber, Jonas", but not "Jonas Weber, PhD" or "Acme, Inc". */
const FAMILY_NAME_FIRST =
  /^((?:\p{Ll}+ )*[^ ,]+), (?!(?:Inc|Ltd|Jr|Sr|Esq)\b)((?:Dr\. )?\p{Lu}\p{Ll}+(?:[ -]\p{Lu}\p{Ll}+)?)$/u;

/** A name as people say it: the given name first, and without a note such as "(Sales)". */
export function spokenName(name: string): string {
  return name.replace(/ \([^()]*\)$/, '').replace(FAMILY_NAME_FIRST, '$2 $1');
}

/** Also of "Weber, Jonas" and "Dr. Jonas Weber". */
export function firstNameOf(name: string): string {
  const words = spokenName(name).split(' ');
  return words.find((word) => word && !word.endsWith('.')) ?? '';
}
