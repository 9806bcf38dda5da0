import { expect, test } from 'vitest';

import { portsFrom } from '@/dev/addresses';
import { loopbackSettings } from '@/dev/settings';

import { readSettings } from './settings';

const complete = loopbackSettings(portsFrom());

test('names every setting that is missing or empty', () => {
  expect(() => readSettings({ ...complete, SMTP_URL: undefined, MODEL_URL: '' })).toThrow(
    /SMTP_URL is missing; MODEL_URL is missing/,
  );
});

test('names a setting that is not valid, without repeating its value', () => {
  const attempt = () => readSettings({ ...complete, SECRET_KEY: 'hunter2' });
  expect(attempt).toThrow(/SECRET_KEY is not valid/);
  expect(attempt).not.toThrow(/hunter2/);
});
