import { countriesNamedIn } from '@/backend/feeds/countries';
import { decodeText } from '@/backend/feeds/reader/xml';

export function inspect(bytes: Buffer): string[][] {
  const lines = decodeText(bytes).split('\n');
  return lines
    .filter((line) => line.trim())
    .map((line) => {
      const { title, summary } = JSON.parse(line) as Record<string, string | null>;
      return countriesNamedIn({ title: title ?? '', summary: summary ?? '' });
    });
}
