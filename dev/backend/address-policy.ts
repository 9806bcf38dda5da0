import { rootCertificates } from 'node:tls';

import ipaddr from 'ipaddr.js';

import { publicAddressesOnly, type AddressPolicy } from '@/backend/dialler/address-policy';

export function isLoopback(address: string): boolean {
  return ipaddr.process(address).range() === 'loopback';
}

/** Public addresses as in production, and the loopback servers with their certificate. */
export function publicAndLoopback(certificate: string): AddressPolicy {
  return {
    ...publicAddressesOnly,
    allows: (address) => isLoopback(address) || publicAddressesOnly.allows(address),
    certificateAuthorities: [...rootCertificates, certificate],
  };
}

/** For tests, which must reach nothing else: no name but localhost is even looked up. */
export function loopbackOnly(certificate: string): AddressPolicy {
  return {
    allows: isLoopback,
    resolve: (host) =>
      Promise.resolve(host === 'localhost' ? [{ address: '127.0.0.1', family: 4 }] : []),
    certificateAuthorities: [certificate],
  };
}
