import { ImapFlow } from 'imapflow';

import { linkDevMailbox, openDevMailbox } from '@/dev/servers/mailbox/link';
import { devMailbox } from '@/dev/servers/mailbox/login';
import { loopbackCertificate } from '@/dev/stack/certificate';

import { expect, stackPorts, test } from './fixtures';

async function repliesInSent(address: string, headerId: string) {
  const imap = new ImapFlow({
    host: '127.0.0.1',
    port: stackPorts.imap,
    secure: true,
    tls: { ca: loopbackCertificate().cert },
    auth: { user: address, pass: devMailbox.password },
    logger: false,
  });
  await imap.connect();
  await imap.mailboxOpen('Sent');
  const sent = await imap.fetchAll('1:*', { envelope: true });
  await imap.logout();
  return sent.map(({ envelope }) => envelope).filter(({ inReplyTo }) => inReplyTo === headerId);
}

test('a linked mailbox brings contacts and promises, and a reply lands threaded in Sent', async ({
  page,
  user,
  open,
}) => {
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const address = user.profile.email;
  await openDevMailbox(stackPorts, address);
  await open('/correspondent');
  await expect(page.getByText('Connect an email account.')).toBeVisible();

  await button('Connect a mailbox').click();
  await page.getByLabel('Email address').fill(address);
  await expect(page.getByText('Filled in for Dev Mail')).toBeVisible();
  await page.getByLabel('Mailbox password').fill('wrong');
  await button('Connect').click();
  await expect(page.getByText('The server refused this user name and password.')).toBeVisible();
  await page.getByLabel('Mailbox password').fill(devMailbox.password);
  await button('Connect').click();
  await expect(page.getByRole('group', { name: address })).toContainText('Connected · Last sync');

  await button('9 people to add as contacts').click();
  await button('Add 9 contacts').click();
  await expect.poll(() => user.list('contacts')).toHaveLength(9);
  // The screen goes back by itself, which would undo a navigation that began before it.
  await expect(page).toHaveURL(/accounts$/);

  await page.goto('/keeper');
  await button(/^Track: .*revised terms/).click();
  await expect
    .poll(() => user.list('commitments'))
    .toMatchObject([{ direction: 'owe', sourceType: 'mail' }]);

  await page.goto('/correspondent');
  await button(/^Tom Okafor, Re: Lisbon offsite/).click();
  await button('Draft reply').click();
  await button('Approve').click();
  await expect(page.getByText(/Sent on/)).toBeVisible();

  const question = (await user.list('messages')).find(({ text }) => text.includes('headcount?'));
  await expect
    .poll(() => repliesInSent(address, question.headerId))
    .toMatchObject([
      {
        subject: 'Re: Lisbon offsite: venue',
        from: [{ address }],
        to: [{ address: 'tom@example.org' }],
      },
    ]);
  await page.goto(`/message/${question.id}`);
  await expect(page.getByText('You replied')).toBeVisible();
});

test('handled mail says why, loads nothing remote, and can be moved back', async ({
  page,
  user,
  open,
}) => {
  await linkDevMailbox(user, stackPorts);
  const remote: string[] = [];
  await page.route(/example\.net/, (route) => {
    remote.push(route.request().url());
    return route.abort();
  });
  await open('/correspondent');
  await page.getByRole('tab', { name: 'Handled' }).click();
  const newsletter = page.getByRole('button', { name: /^Grid Weekly/ });
  await expect(newsletter).toContainText('Newsletter or mailing list');
  await newsletter.click();
  await expect(page.getByText(/A calm, cold fortnight/)).toBeVisible();

  await page.getByRole('button', { name: 'Move back to Waiting on you' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('tab', { name: 'Waiting on you · 6' }).click();
  await expect(newsletter).toBeVisible();
  expect(remote).toEqual([]);
});

test('a mailbox is linked by signing in with its provider, and disconnected', async ({
  page,
  user,
  open,
}) => {
  const address = user.profile.email;
  await openDevMailbox(stackPorts, address);
  await open('/connect-mailbox');
  await page.getByLabel('Email address').fill(address);
  const opening = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Sign in with Dev Mail' }).click();
  await (await opening).getByRole('button', { name: 'Allow' }).click();
  await expect(page.getByRole('button', { name: '5 mails are waiting on you' })).toBeVisible();

  await page.getByRole('button', { name: `Disconnect, ${address}` }).click();
  await page.getByRole('button', { name: 'Disconnect', exact: true }).click();
  await expect(page.getByText('Let Dayward fill itself')).toBeVisible();
  await expect.poll(() => user.list('messages')).toEqual([]);
});
