import { expect, test } from 'vitest';

import { mayReachModel } from './private-domains';

const message = { fromEmail: 'jonas@example.org', to: [], cc: [], replyTo: null };

test.each([
  [{ fromEmail: 'dr@clinic.example' }, false],
  [{ cc: ['desk@mail.clinic.example'] }, false],
  [{ replyTo: 'dr@clinic.example' }, false],
  [{ to: ['dr@otherclinic.example'] }, true],
])('with a private domain, %j may reach the model: %s', (addresses, may) => {
  expect(mayReachModel({ ...message, ...addresses }, { privateDomains: ['@Clinic.example'] })).toBe(
    may,
  );
});
