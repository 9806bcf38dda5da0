import type { LookupAddress } from 'node:dns';
import { lookup } from 'node:dns/promises';
import { isIP } from 'node:net';

import ipaddr from 'ipaddr.js';

import { AppError } from '@/domain/app-error';

/** Which servers may be contacted at an address that a user supplies. */
export interface AddressPolicy {
  allows: (address: string) => boolean;
  resolve: (host: string) => Promise<LookupAddress[]>;
  /** Replaces the system's certificate authorities. */
  certificateAuthorities?: string[];
}

export const publicAddressesOnly: AddressPolicy = {
  allows: (address) => ipaddr.process(address).range() === 'unicast',
  resolve: (host) => lookup(host, { all: true }),
};

/**
 * The addresses of a host, once all have passed the policy. Connect to these and never to the
 * name again, or a second look-up could give an address that was not checked.
 */
export async function allowedAddresses(
  policy: AddressPolicy,
  host: string,
): Promise<[LookupAddress, ...LookupAddress[]]> {
  const bareHost = host.replace(/^\[|\]$/g, '');
  const family = isIP(bareHost);
  const [first, ...others] = family
    ? [{ address: bareHost, family }]
    : await policy.resolve(bareHost).catch(() => []);
  if (!first) throw new AppError('errors.dial.unknownHost');
  if (![first, ...others].every(({ address }) => policy.allows(address))) {
    throw new AppError('errors.dial.privateAddress');
  }
  return [first, ...others];
}
