import express from 'express';
import { renderToStaticMarkup } from 'react-dom/server';

import type { Ports } from '../addresses';
import { calendarLogin } from '../servers/calendar/login';
import { paperUrl } from '../servers/feeds';
import { listen, type HttpServer } from '../servers/listen';
import { caughtInDevelopment } from '../servers/mail-catcher';
import { devMailbox } from '../servers/mailbox/login';
import { developerSettings } from '../settings';
import { testLogin } from '../test-login';

const STYLE = `
  body { margin: 24px; background: #111; color: #a9a9a9; font: 14px/1.5 system-ui, sans-serif }
  h1, summary, code { color: #fff } h1 { font-size: 20px } a { color: #ffd700 }
  h2 { margin-top: 28px; color: #ffd700; font-size: 12px; letter-spacing: 1px; text-transform: uppercase }
  details { margin: 8px 0; padding: 12px 16px; border-radius: 16px; background: #1a1a1a; overflow-wrap: anywhere }`;

function DevPage({ ports }: { ports: Ports }): React.JSX.Element {
  const calendar = calendarLogin(ports);
  const real = developerSettings();
  return (
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <title>Dayward in development</title>
        <base target="_top" />
        <style>{STYLE}</style>
      </head>
      <body>
        <h1>Dayward in development</h1>
        <h2>Test login</h2>
        <p>
          <code>{testLogin.email}</code> with the password <code>{testLogin.password}</code>
        </p>
        <h2>To connect</h2>
        <p>
          Mailbox: <code>{devMailbox.address}</code> with <code>{devMailbox.password}</code>
        </p>
        <p>
          Calendar: <code>{calendar.url}</code> as <code>{calendar.username}</code> with{' '}
          <code>{calendar.password}</code>
        </p>
        <p>
          Feeds: any public one, or <code>{paperUrl(ports, 'energy')}</code>
        </p>
        <h2>Stand-ins</h2>
        {!real.MODEL_URL && (
          <p>
            The model is a stand-in that answers by rule. Set MODEL_URL in dev/.env for a real one.
          </p>
        )}
        {!real.SPEECH_URL && (
          <p>The voice is a stand-in, eSpeak NG. Set SPEECH_URL in dev/.env for a natural one.</p>
        )}
        <p>
          <a href={`http://localhost:${ports.app}/?widgets`}>Preview the widgets</a>
        </p>
        <h2>Caught mail</h2>
        <p>
          Sign-in mail, and drafts sent without a mailbox, end here.{' '}
          <a href="/" target="_self">
            Check for new mail
          </a>
        </p>
        {caughtInDevelopment
          .slice(-30)
          .reverse()
          .map(({ recipients, mail }, index) => (
            <details key={index} open={index === 0}>
              <summary>
                {mail.subject} → {recipients.join(', ')}
              </summary>
              <div dangerouslySetInnerHTML={{ __html: mail.textAsHtml ?? '' }} />
            </details>
          ))}
      </body>
    </html>
  );
}

export function serveDevPage(ports: Ports): Promise<HttpServer> {
  const app = express();
  app.get('/', (_request, response) => {
    response.send(`<!doctype html>${renderToStaticMarkup(<DevPage ports={ports} />)}`);
  });
  app.get('/mail.json', (_request, response) => {
    response.json(
      caughtInDevelopment.map(({ recipients, mail }) => ({
        recipients,
        from: mail.from?.text,
        subject: mail.subject,
        text: mail.text,
      })),
    );
  });
  return listen(app, ports.devPage);
}
