import { expect, test } from 'vitest';

import { isSignedBy, seal, sign, unseal } from './keys';

const keys = { SECRET_KEY: 'one key' };

test('sealed text opens only with the same key and purpose', () => {
  const sealed = seal(keys, 'mailbox a', 'pässword');
  expect(unseal(keys, 'mailbox a', sealed)).toBe('pässword');
  expect(() => unseal(keys, 'mailbox b', sealed)).toThrow();
  expect(() => unseal({ SECRET_KEY: 'another' }, 'mailbox a', sealed)).toThrow();
});

test('a signature holds only for its text and purpose', () => {
  const signature = sign(keys, 'audio', 'brief 1');
  expect(isSignedBy(keys, 'audio', 'brief 1', signature)).toBe(true);
  expect(isSignedBy(keys, 'audio', 'brief 2', signature)).toBe(false);
  expect(isSignedBy(keys, 'code', 'brief 1', signature)).toBe(false);
  expect(isSignedBy(keys, 'audio', 'brief 1', 'short')).toBe(false);
});
