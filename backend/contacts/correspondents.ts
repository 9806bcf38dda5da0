import type { CollectionReference } from 'firebase-admin/firestore';

import { learnCadence } from '@/domain/contacts/cadence';
import type { Contact } from '@/types/contact';

import { derivedId } from '../keys';
import type { UserScope } from '../records/user-scope';

/** Kept for everyone who is not a contact, since their mail may be synced before the user's to them. */
export interface Correspondent {
  name: string;
  lastAt: number;
  /** Days since 1970, newest first. */
  days: number[];
  isWrittenTo: boolean;
}

export type Rhythm = Partial<Pick<Contact, 'lastInteractionAt' | 'cadenceDays'>>;

export function correspondentsOf(user: UserScope): CollectionReference {
  return user.privateCollection('correspondents');
}

export function correspondentId(email: string): string {
  return derivedId('correspondent', email);
}

/** What the mail that is already synced says of someone who becomes a contact only now. */
export async function rhythmFinder(user: UserScope): Promise<(emails: string[]) => Rhythm> {
  const { docs } = await correspondentsOf(user).get();
  const known = new Map(docs.map((document) => [document.id, document.data() as Correspondent]));
  return (emails) => {
    const found = emails.flatMap((email) => known.get(correspondentId(email)) ?? []);
    if (found.length === 0) return {};
    return {
      lastInteractionAt: Math.max(...found.map(({ lastAt }) => lastAt)),
      cadenceDays: learnCadence(found.flatMap(({ days }) => days)),
    };
  };
}
