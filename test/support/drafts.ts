import type { SMTPServerOptions } from 'smtp-server';
import { onTestFinished } from 'vitest';

import { startMailCatcher } from '@/dev/servers/mail-catcher';
import { startModel } from '@/dev/servers/model';

import { createBackend } from './backend';

export const refusal = (code: string) => ({ cause: { code } });

/** A user who knows Amira, with a real SMTP server and the stand-in model. */
export async function createKeeper({
  smtp = {} as SMTPServerOptions,
  answers = {},
  settings = {},
  profile = {},
} = {}) {
  const [catcher, model] = await Promise.all([startMailCatcher(0, smtp), startModel(0, answers)]);
  onTestFinished(async () => void (await Promise.all([catcher.stop(), model.stop()])));
  const backend = createBackend({
    now: '2027-01-07T09:00:00+01:00',
    settings: { SMTP_URL: catcher.url, MODEL_URL: model.url, ...settings },
  });
  const { user, api } = await backend.createUser(profile);
  await user.put('contacts', 'amira', { name: 'Amira Haddad', emails: ['amira@example.org'] });

  const draft = (id: string) => user.require('drafts', id);
  const promise = (id: string, fields = {}) =>
    user.put('commitments', id, {
      direction: 'owed',
      contactId: 'amira',
      text: 'Send the signed budget',
      dueAt: Date.parse('2027-01-06T23:59:00+01:00'),
      createdAt: 0,
      ...fields,
    });
  const chase = (id = 'budget') =>
    api.drafts.prepare({ reason: 'chase', source: { collection: 'commitments', id } });
  const approve = async (id: string) => api.drafts.approve({ id, shown: await draft(id) });
  await promise('budget');
  return {
    ...backend,
    user,
    api,
    model,
    catcher,
    caught: catcher.caught,
    draft,
    promise,
    chase,
    approve,
  };
}
