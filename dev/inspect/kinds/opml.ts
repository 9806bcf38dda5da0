import { readOpml } from '@/backend/feeds/opml';

export function inspect(bytes: Buffer): string[] {
  return readOpml(bytes).map(({ url }) => url);
}
