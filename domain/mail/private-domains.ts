import type { Message } from '@/types/message';
import type { User } from '@/types/user';

export function domainOf(address: string): string {
  return address.slice(address.lastIndexOf('@') + 1).toLowerCase();
}

/** Subdomains count, and a listed domain may be written as people type it: "@Clinic.example". */
export function isPrivateAddress(
  address: string,
  { privateDomains }: Pick<User, 'privateDomains'>,
): boolean {
  const domain = `.${domainOf(address)}`;
  return privateDomains.some((listed) => domain.endsWith(`.${domainOf(listed.trim())}`));
}

/** False when anyone on the message is at a domain that the user keeps away from the model. */
export function mayReachModel(
  { fromEmail, to, cc, replyTo }: Pick<Message, 'fromEmail' | 'to' | 'cc' | 'replyTo'>,
  profile: Pick<User, 'privateDomains'>,
): boolean {
  return ![fromEmail, ...to, ...cc, replyTo].some(
    (address) => address && isPrivateAddress(address, profile),
  );
}
