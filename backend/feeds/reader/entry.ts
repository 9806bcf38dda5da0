export interface FeedEntry {
  guid: string | null;
  title: string | null;
  /** Always http or https. */
  link: string | null;
  summary: string;
  publishedAt: number | null;
  lat: number | null;
  lng: number | null;
}

export interface FeedDocument {
  title: string;
  /** Every entry, in file order. */
  entries: FeedEntry[];
}

/** The web page that a link leads to, or null for a link of any other kind. */
export function webLink(written: string | null | undefined, base?: string | null): string | null {
  const link = written?.trim();
  if (!link || link.length > 2_000 || !URL.canParse(link, base ?? undefined)) return null;
  if (/^https?:\/\/\S+$/.test(link)) return link;
  const { href, protocol } = new URL(link, base ?? undefined);
  return /^https?:$/.test(protocol) ? href : null;
}
