import { readContactFile } from '@/backend/contacts/import/read-file';
import { translatorFor } from '@/locales';
import type { Card } from '@/types/contact';

export function inspect(bytes: Buffer): Pick<Card, 'name' | 'emails'>[] {
  const { cards, problems } = readContactFile(bytes);
  for (const { reason, line, label } of problems)
    console.error(translatorFor('en')(`arbiter.import.problems.${reason}`, { line, label }));
  return cards.map(({ name, emails }) => ({ name, emails }));
}
