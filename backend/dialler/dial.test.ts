import { createServer } from 'node:https';
import { gzipSync } from 'node:zlib';

import express from 'express';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { isLoopback } from '@/dev/backend/address-policy';
import { listen } from '@/dev/servers/listen';
import { loopbackCertificate } from '@/dev/stack/certificate';

import { publicAddressesOnly } from './address-policy';
import { dial } from './dial';

const requested = [];
const site = await listen(
  express()
    .use((request, _response, next) => next(void requested.push(request.path)))
    .get('/echo', (request, response) =>
      response.send(request.headers.authorization ?? 'anonymous'),
    )
    .get('/go/:status', (request, response) =>
      response.redirect(Number(request.params.status), String(request.query.to)),
    )
    .get('/loop', (_request, response) => response.redirect('/loop'))
    .get('/packed', (_request, response) =>
      response.set('content-encoding', 'gzip').send(gzipSync(Buffer.alloc(5_000_000))),
    )
    .get('/drip', (_request, response) => response.write('never ends')),
);
afterAll(site.stop);

const { port } = new URL(site.url);
const names = { 'one.test': '127.0.0.1', 'two.test': '127.0.0.1', 'refused.test': '127.0.0.2' };
const resolve = async (host) => (names[host] ? [{ address: names[host], family: 4 }] : []);
const oneAddress = { resolve, allows: (address) => address === '127.0.0.1' };
const get = (url, more = {}, policy = oneAddress) =>
  dial(policy, { url, maxBytes: 1024 * 1024, ...more });
const codeOf = (request) =>
  request.then(
    () => 'no error',
    ({ code }) => code,
  );

test.each(['127.0.0.1', '[::1]', '[::ffff:127.0.0.1]', '2130706433', '0x7f.1', 'one.test'])(
  'the production policy refuses loopback written as %s',
  async (host) => {
    expect(
      await codeOf(get(`http://${host}:${port}/guarded`, {}, { ...publicAddressesOnly, resolve })),
    ).toBe('errors.dial.privateAddress');
    expect(requested).not.toContain('/guarded');
  },
);

test('the production policy tells public addresses from private ones', () => {
  const reserved = [
    '10.1.2.3',
    '172.16.0.1',
    '192.168.1.1',
    '169.254.1.1',
    '100.64.0.1',
    '0.0.0.0',
    'fd00::1',
    'fe80::1',
    '64:ff9b::a00:1',
  ];
  expect(reserved.filter(publicAddressesOnly.allows)).toEqual([]);
  expect(['93.184.216.34', '2606:2800:220:1::1'].every(publicAddressesOnly.allows)).toBe(true);
});

test('a redirect is checked like the first address', async () => {
  expect(await codeOf(get(`${site.url}/go/302?to=http://refused.test:${port}/guarded`))).toBe(
    'errors.dial.privateAddress',
  );
  expect(await codeOf(get(`${site.url}/go/302?to=ftp://one.test/`))).toBe('errors.dial.badAddress');
});

test('credentials follow a redirect only within their origin', async () => {
  const via = async (to) =>
    String(
      (
        await get(`http://one.test:${port}/go/302?to=${to}`, {
          headers: { authorization: 'secret' },
        })
      ).body,
    );
  expect(await via('/echo')).toBe('secret');
  expect(await via(`http://two.test:${port}/echo`)).toBe('anonymous');
});

test('only a permanent redirect moves the address', async () => {
  expect((await get(`${site.url}/go/301?to=/echo`)).permanentUrl).toBe(`${site.url}/echo`);
  expect((await get(`${site.url}/go/302?to=/echo`)).permanentUrl).toBe(
    `${site.url}/go/302?to=/echo`,
  );
});

test.each([
  ['tooManyRedirects', `${site.url}/loop`, {}],
  ['tooLarge', `${site.url}/packed`, {}],
  ['timeout', `${site.url}/drip`, { timeoutMs: 200 }],
  ['unknownHost', 'http://nobody.test/', {}],
  ['badAddress', 'not an address', {}],
])('names the cause: %s', async (cause, url, more) => {
  expect(await codeOf(get(url, more))).toBe(`errors.dial.${cause}`);
});

test('a stopped server is unreachable', async () => {
  const stopped = await listen(express());
  await stopped.stop();
  expect(await codeOf(get(stopped.url))).toBe('errors.dial.unreachable');
});

test('a certificate is checked', async () => {
  const certificate = loopbackCertificate();
  const server = createServer(certificate, (_request, response) => response.end());
  await new Promise((listening) => server.listen(0, '127.0.0.1', listening));
  onTestFinished(() => server.close());
  const url = `https://127.0.0.1:${server.address().port}/`;
  expect(await codeOf(get(url))).toBe('errors.dial.certificate');
  expect(
    (
      await get(
        url,
        {},
        { resolve, allows: isLoopback, certificateAuthorities: [certificate.cert] },
      )
    ).status,
  ).toBe(200);
});
