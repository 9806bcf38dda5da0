import express from 'express';

import { writeRss, type RssItem } from '@/dev/servers/feeds/rss';
import { listen } from '@/dev/servers/listen';

/** A site on loopback whose pages the test sets. It answers conditional requests as real ones do. */
export async function startNewsSite() {
  const pages = new Map<string, express.RequestHandler>();
  const requests: { path: string; status: number }[] = [];
  const server = await listen(
    express().use((request, response, next) => {
      response.on('finish', () =>
        requests.push({ path: request.path, status: response.statusCode }),
      );
      return pages.has(request.path) ? pages.get(request.path)(request, response, next) : next();
    }),
  );
  function serve(path: string, handler: express.RequestHandler) {
    pages.set(path, handler);
    return server.url + path;
  }
  return {
    ...server,
    requests,
    serve,
    /** Serves a feed under its name, and returns its address. */
    publish: (name: string, items: RssItem[]) =>
      serve(`/${name}.xml`, (_request, response) =>
        response.type('xml').send(writeRss(name, items)),
      ),
  };
}
