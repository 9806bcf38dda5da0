import { foldText } from '@/domain/fold-text';

const EMAIL =
  '(?:(?:primary|secondary|work|home|business|personal|private|other|contact|alternate|primare|sekundare|weitere|geschaftliche|autre) )?' +
  '(?:(?:adresse (?:de |d )?)?(?:e ?mails?|mail|courriel|mel)(?: ?ad+ress(?:e|es|en)?)?|adresse (?:de messagerie|(?:de courrier )?electronique))' +
  '(?: (?:\\d+|address|adresse|value|valeur|wert|work|home|principale?|secondaire|professionnel(?:le)?|personnel(?:le)?|privat|geschaftlich))*';

/** Headers of Google, Outlook, Apple, LinkedIn and Thunderbird in English, French and German. */
const HEADERS = {
  fullName:
    'full ?name|display ?name|contact name|nom complet|nom a afficher|nom affiche|nom d affichage|nom du contact|anzeigename|angezeigter name|vollstandiger name',
  /** The whole name, or the family name where a given name stands beside it. */
  name: 'name|nom',
  given: 'first ?name|given ?name|forename|prenom|vorname',
  middle:
    'middle ?name|additional name|deuxieme prenom|autres prenoms|weitere vornamen|zweiter vorname',
  family: 'last ?name|family ?name|surname|nom de famille|nachname|familienname',
  nickname: 'nickname|surnom|pseudo|spitzname',
  company:
    'company(?: ?name)?|organi[sz]ation(?: 1)?(?: name)?|societe|entreprise|nom de l (?:entreprise|organisation)|firma|firmenname|unternehmen',
  notes: 'notes?|remarques?|commentaires?|notiz(?:en)?|bemerkung(?:en)?',
  email: EMAIL,
} as const;

export type Field = keyof typeof HEADERS;
export type Columns = Partial<Record<Field, number[]>>;

const patterns = Object.entries(HEADERS).map(
  ([field, source]) => [field as Field, new RegExp(`^(?:${source})$`)] as const,
);

/** Where each field stands, if this row is a header. Case, accents and punctuation do not count. */
export function columnsOf(row: readonly string[]): Columns {
  const columns: Columns = {};
  row.forEach((cell, index) => {
    const words = (foldText(cell.slice(0, 100)).match(/[a-z]+|\d+/g) ?? []).join(' ');
    const field = patterns.find(([, pattern]) => pattern.test(words))?.[0];
    if (field) (columns[field] ??= []).push(index);
  });
  return columns;
}
