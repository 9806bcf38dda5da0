import { writeRss } from '@/dev/servers/feeds/rss';
import { listen } from '@/dev/servers/listen';

/** Serves an RSS feed of whatever `headlines` gives at each request. */
export function serveHeadlines(headlines: () => { title: string; publishedAt: number }[]) {
  return listen((_request, response) => {
    const items = headlines().map((item) => ({
      ...item,
      link: `https://news.example.org/${encodeURIComponent(item.title)}`,
    }));
    response.end(writeRss('Example News', items));
  });
}
