import { foldText } from '@/domain/fold-text';

const EMAIL =
  '(?:(?:primary|secondary|work|home|business|personal|private|other|contact|alternate|primare|sekundare|weitere|geschaftliche|autre) )?' +
  '(?:(?:adresse (?:de |d )?)?(?:e ?mails?|mail|courriel|mel)(?: ?ad+ress(?:e|es|en)?)?|adresse (?:de messagerie|de courrier|(?:de courrier )?electronique))' +
  '(?: (?:\\d+|address|adresse|value|valeur|wert|id|work|home|other|personal|business|principale?|secondaire|professionnel(?:le)?|personnel(?:le)?|privat|geschaftlich))*';

/** Headers of Google, Outlook, Apple, LinkedIn and Thunderbird in English, French and German. */
const HEADERS = {
  fullName:
    'full ?name|display ?name|contact name|nom complet|nom a afficher|nom affiche|nom d affichage|nom du contact|anzeigename|angezeigter name|vollstandiger name',
  /** The whole name, or the family name where a given name stands beside it. */
  name: 'name|nom',
  given: 'first(?: ?name)?|given ?name|forename|prenom|vorname',
  middle:
    'middle(?: ?name)?|additional name|deuxieme prenom|autres prenoms|weitere vornamen|zweiter vorname',
  family: 'last(?: ?name)?|family ?name|surname|nom de famille|nachname|familienname',
  nickname: 'nickname|surnom|pseudo|spitzname',
  company:
    'company(?: ?name)?|organi[sz]ation(?: 1)?(?: name)?|societe|entreprise|nom de l (?:entreprise|organisation)|firma|firmenname|unternehmen',
  notes: 'notes?|remarques?|commentaires?|notiz(?:en)?|bemerkung(?:en)?',
  email: EMAIL,
  /** Outlook's "Ann Lee (ann@example.org)". */
  emailLabel:
    'e mail(?: \\d)? (?:display name|angezeigter name)|nom complet de l adresse de messagerie(?: \\d)?',
} as const;

export type Field = keyof typeof HEADERS;
export type Columns = Partial<Record<Field, number[]>>;

const patterns = Object.entries(HEADERS).map(
  ([field, source]) => [field as Field, new RegExp(`^(?:${source})$`)] as const,
);

/** Puts the main address first, wherever its column stands. */
function rankOf(header: string): number {
  return /se[ck][ou]nd/.test(header) ? 2 : Number(/\d+/.exec(header)?.[0] ?? 1);
}

/** Where each field stands, if this row is a header. Case, accents and punctuation do not count. */
export function columnsOf(row: readonly string[]): Columns {
  const headers = row.map((cell) => (foldText(cell).match(/[a-z]+|\d+/g) ?? []).join(' '));
  const columns: Columns = {};
  for (const [index, header] of [...headers.entries()].sort(
    (a, b) => rankOf(a[1]) - rankOf(b[1]),
  )) {
    const field = patterns.find(([, pattern]) => pattern.test(header))?.[0];
    if (field) (columns[field] ??= []).push(index);
  }
  return columns;
}
