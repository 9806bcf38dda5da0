import { expect, test } from 'vitest';

import { parseMail } from './parse-mail';

const parse = (headers, body = 'Hello', encoding = 'utf8') =>
  parseMail(Buffer.from(`${headers}\r\n\r\n${body}`, encoding));

test('HTML becomes text, without images, scripts, hidden text or quotation', async () => {
  const { text } = await parse(
    'Content-Type: text/html',
    `<span style="display:none">Preview</span><script>run()</script><p>Yes &amp; <b>gladly</b>.</p>
     <img src="https://example.org/open.gif"><div>On 4 Jan 2027, Jonas wrote:</div><blockquote>Coming?</blockquote>`,
  );
  expect(text).toBe('Yes & gladly.');
});

test('reads the character set that the message names', async () => {
  const { text } = await parse(
    'Content-Type: text/plain; charset=windows-1252',
    '5 \x80, d\x92accord',
    'latin1',
  );
  expect(text).toBe('5 €, d’accord');
});

test('a subject is one line, whatever is encoded in it', async () => {
  expect((await parse('Subject: =?utf-8?Q?Gr=C3=BC=C3=9Fe=0D=0ABcc:_x?=')).subject).toBe(
    'Grüße Bcc: x',
  );
});

test.each([
  ['Mon, 4 Jan 2027 09:12:00 +0100 (CET)', Date.parse('2027-01-04T08:12:00Z')],
  ['Mon, 4 Jan 2027 09:12:00 CET', Date.parse('2027-01-04T08:12:00Z')],
  ['some day', null],
])('reads the date %j', async (date, sentAt) => {
  expect(await parse(`Date: ${date}`)).toMatchObject({ sentAt });
});

test.each([
  ['From: jonas@example.org\r\nAuto-Submitted: no', null],
  ['From: jonas@example.org\r\nSubject: Out of office plans for August', null],
  ['From: jonas@example.org\r\nSubject: Automatische Antwort: Termin', 'autoReply'],
  ['From: jonas@example.org\r\nSubject: Out of Office', 'autoReply'],
  ['From: jonas@example.org\r\nSubject: Abwesend: Angebot', 'autoReply'],
  ['From: exchange@example.org\r\nSubject: Undeliverable: Offer', 'bounce'],
  ['From: jonas@example.org\r\nContent-Type: text/calendar; method=REPLY', 'notification'],
  ['From: jonas@example.org\r\nX-Auto-Response-Suppress: DR, OOF, AutoReply', null],
  ['From: newsletter@example.org', 'newsletter'],
  ['From: letter@example.org\r\nPrecedence: bulk', 'newsletter'],
  ['From: shop.no-reply@example.org', 'notification'],
  ['From: MAILER-DAEMON (Mail Delivery System)', 'bounce'],
  ['Content-Type: multipart/report; report-type=delivery-status; boundary=b', 'bounce'],
])('%j is automatic: %s', async (headers, automatic) => {
  expect(await parse(headers)).toMatchObject({ automatic });
});
