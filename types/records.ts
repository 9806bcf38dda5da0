import type { z } from 'zod';

import type { CollectionName } from '@/constants/collections';

import { accounts } from './account';
import { alerts } from './alert';
import { briefs } from './brief';
import { chatMessages } from './chat-message';
import { commitments } from './commitment';
import type { Stored } from './common';
import { contacts } from './contact';
import { contactProposals } from './contact-proposal';
import { debriefs } from './debrief';
import type { CollectionDefinition } from './define-collection';
import { drafts } from './draft';
import { facts } from './fact';
import { feeds } from './feed';
import { meetings } from './meeting';
import { messages } from './message';
import { notes } from './note';
import { scenarios } from './scenario';
import { signals } from './signal';
import { suggestions } from './suggestion';
import { users } from './user';

export const collections = {
  users,
  feeds,
  briefs,
  signals,
  alerts,
  commitments,
  contacts,
  drafts,
  suggestions,
  meetings,
  accounts,
  messages,
  contactProposals,
  scenarios,
  chatMessages,
  debriefs,
  facts,
  notes,
} satisfies Record<CollectionName, CollectionDefinition>;

type Schemas = { [Name in CollectionName]: (typeof collections)[Name]['schema'] };
type Records = { [Name in CollectionName]: Stored<Schemas[Name]> };
type Inputs = { [Name in CollectionName]: z.input<Schemas[Name]> };

export type RecordOf<Name extends CollectionName> = Records[Name];
/** What it takes to create a record: fields with a default may be left out. */
export type NewRecord<Name extends CollectionName> = Inputs[Name];
export type RecordPatch<Name extends CollectionName> = Partial<Inputs[Name]>;

/** A record of any collection, for code that serves them all. */
export interface AnyRecord {
  id: string;
  userId: string;
  changedAt: number;
  [field: string]: unknown;
}
