import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';

import { generate } from 'selfsigned';

import { localPath } from './paths';

export interface Certificate {
  key: string;
  cert: string;
}

/** The loopback servers' certificate, made once per checkout. Only dev/ and the tests trust it. */
export function loopbackCertificate(): Certificate {
  const file = localPath('certificate.json');
  if (!existsSync(file)) {
    const altNames = [
      { type: 2, value: 'localhost' },
      { type: 7, ip: '127.0.0.1' },
    ];
    const { private: key, cert } = generate([{ name: 'commonName', value: 'localhost' }], {
      days: 3_650,
      keySize: 2_048,
      algorithm: 'sha256',
      extensions: [
        { name: 'basicConstraints', cA: true },
        { name: 'subjectAltName', altNames },
      ],
    });
    mkdirSync(localPath(), { recursive: true });
    writeFileSync(file, JSON.stringify({ key, cert }));
  }
  return JSON.parse(readFileSync(file, 'utf8')) as Certificate;
}
