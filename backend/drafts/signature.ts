import { draftLimits } from '@/types/draft';
import type { User } from '@/types/user';

function signatureOf({ signature, name }: User): string {
  return signature.trim() || name;
}

export function withoutSignature(body: string, profile: User): string {
  const text = body.trim();
  const ending = `\n${signatureOf(profile)}`;
  return text.endsWith(ending) ? text.slice(0, -ending.length).trim() : text;
}

export function withSignature(body: string, profile: User): string {
  const ending = `\n${signatureOf(profile)}`;
  return (
    withoutSignature(body, profile).slice(0, draftLimits.body - ending.length) + ending
  ).trim();
}
