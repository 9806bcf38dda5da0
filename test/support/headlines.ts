import { listen } from '@/dev/servers/listen';

/** Serves an RSS feed of whatever `headlines` gives at each request. Titles are plain words. */
export function serveHeadlines(headlines: () => { title: string; publishedAt: number }[]) {
  return listen((_request, response) => {
    const items = headlines().map(
      ({ title, publishedAt }) => `<item>
        <title>${title}</title>
        <link>https://news.example.org/${encodeURIComponent(title)}</link>
        <pubDate>${new Date(publishedAt).toUTCString()}</pubDate>
      </item>`,
    );
    response.end(
      `<rss version="2.0"><channel><title>Example News</title>${items.join('')}</channel></rss>`,
    );
  });
}
