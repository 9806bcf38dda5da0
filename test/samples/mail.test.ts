import { expect, test } from 'vitest';

import { inspect } from '@/dev/inspect/kinds/mail';

import { sampleFile, sampleJson } from '../support/samples';

const AUTOMATIC = /^sisimai--(lhost|rfc3834)|github\.com/;

test.each(Object.entries(sampleJson('mail', 'expected.json')))(
  'reads the headers of %s',
  async (file, { receivedAt, ...headers }) => {
    expect(await inspect(sampleFile('mail', file))).toMatchObject({
      ...headers,
      sentAt: receivedAt,
      automatic: AUTOMATIC.test(file),
    });
  },
);

test.each([
  ...Object.entries(sampleJson('mail', 'expected-replies.json')),
  ...Object.entries(sampleJson('mail', 'bodies', 'expected.json')).map(([file, expected]) => [
    `bodies/${file}`,
    expected,
  ]),
])('keeps only the new text of %s', async (file, { replyText }) => {
  expect(await inspect(sampleFile('mail', file))).toMatchObject({ text: replyText });
});
