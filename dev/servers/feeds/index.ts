import { htmlEscape } from 'escape-goat';
import express, { type Express } from 'express';

import { MINUTE } from '@/constants/time';

import type { Ports } from '../../addresses';
import { listen } from '../listen';
import type { LoopbackServer } from '../loopback-server';
import { papers } from './papers';
import { writeRss } from './rss';

/** A paper's site. Its feed is at the same address with `.xml`. */
export function paperUrl(ports: Ports, paper: string): string {
  return `http://127.0.0.1:${ports.feeds}/${paper}`;
}

function page(paper: string, title: string, body: string): string {
  return `<!doctype html><meta charset="utf-8"><title>${htmlEscape(title)}</title>
<link rel="alternate" type="application/rss+xml" href="/${paper}.xml">
<h1>${htmlEscape(title)}</h1><p>${htmlEscape(body)}</p>`;
}

function newsstand(openedAt: number): Express {
  const app = express();
  for (const [paper, { name, articles }] of Object.entries(papers)) {
    const items = articles.map(([minutesOld, title, summary, point], index) => ({
      title,
      summary,
      point,
      link: `/${paper}/${index}`,
      publishedAt: openedAt - minutesOld * MINUTE,
    }));
    const serve = (path: string, type: string, body: string): void =>
      void app.get(path, (_request, response) => void response.type(type).send(body));
    serve(`/${paper}.xml`, 'application/rss+xml', writeRss(name, items));
    serve(`/${paper}`, 'html', page(paper, name, 'A made-up paper, for development.'));
    items.forEach(({ title, summary }, index) =>
      serve(`/${paper}/${index}`, 'html', page(paper, title, summary)),
    );
  }
  return app;
}

export const feedsServer: LoopbackServer = {
  settings(ports) {
    const withEarth = (paper: string): string[] =>
      [paper, 'earth'].map((each) => `${paperUrl(ports, each)}.xml`);
    const lists = { en: withEarth('world'), fr: withEarth('monde'), de: withEarth('welt') };
    return { CURRENT_EVENTS: JSON.stringify(lists) };
  },
  start: (ports) => listen(newsstand(Date.now()), ports.feeds),
};
