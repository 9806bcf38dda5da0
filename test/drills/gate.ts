import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { TLSSocket } from 'node:tls';

import fc from 'fast-check';

import { loopbackCertificate } from '@/dev/stack/certificate';

/** Of odd length, since any even number of bytes is sound to whoever expects raw samples. */
const NOISE = Buffer.from(fc.sample(fc.noBias(fc.nat(255)), { seed: 10, numRuns: 4_001 }));
const HTTP_HEAD = 'HTTP/1.1 200 OK\r\ncontent-type: application/octet-stream\r\n\r\n';

const ignore = () => undefined;

/** Opens as a sound server would, and calls back when the client waits for an answer. */
function beginWell(plain, protocol, answer) {
  const socket = ['https', 'imaps'].includes(protocol)
    ? new TLSSocket(plain, { isServer: true, ...loopbackCertificate() }).on('error', ignore)
    : plain;
  const greeting = { smtp: '220 ready\r\n', imaps: '* OK ready\r\n' }[protocol];
  if (greeting) socket.write(greeting);
  socket.once('data', () => {
    if (!greeting) socket.write(HTTP_HEAD);
    answer(socket);
  });
}

export const faults = {
  down: (socket) => socket.resetAndDestroy(),
  nonsense: (socket, protocol) => beginWell(socket, protocol, (open) => open.end(NOISE)),
  /** A trickle, which no time-out on silence catches. An IMAP session may take minutes, so it gets none. */
  slow: (socket, protocol) =>
    beginWell(socket, protocol, (open) => {
      if (protocol === 'imaps') return;
      const trickle = setInterval(() => open.write('2'), 100);
      open.on('close', () => clearInterval(trickle));
    }),
};

/** Stands before a loopback server and passes everything on, until it is given a fault. */
export async function startGate(protocol, serverPort, atEnd) {
  const sockets = new Set();
  let fault = null;
  const gate = createServer((socket) => {
    sockets.add(socket.on('error', ignore).on('close', () => sockets.delete(socket)));
    if (fault) faults[fault](socket, protocol);
    else pipeline(socket, connect(Number(serverPort), '127.0.0.1'), socket, ignore);
  });
  await once(gate.listen(0, '127.0.0.1'), 'listening');

  function set(next) {
    fault = next;
    for (const socket of sockets) socket.destroy();
  }
  atEnd(() => {
    set('down');
    gate.close();
  });
  return { port: gate.address().port, sockets, set };
}
