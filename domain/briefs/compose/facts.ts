import type { Account } from '@/types/account';
import type { BriefType } from '@/types/brief';
import type { Commitment } from '@/types/commitment';
import type { Contact } from '@/types/contact';
import type { Draft } from '@/types/draft';
import type { Feed } from '@/types/feed';
import type { Meeting } from '@/types/meeting';
import type { Message } from '@/types/message';
import type { Scenario } from '@/types/scenario';
import type { SignalItem } from '@/types/signal';
import type { Suggestion } from '@/types/suggestion';
import type { User } from '@/types/user';

/** The few that come first, of a kind that may have thousands. */
export interface Counted<Item> {
  first: Item[];
  total: number;
}

export interface Mention {
  contactId: string;
  of: 'person' | 'firm';
  /** The name that was found, the same for everyone at one firm. */
  key: string;
}

export interface NewsStory {
  signal: SignalItem;
  sourceCount: number;
  mentions: Mention[];
  /** The model's retelling, where it gave one that holds. */
  condensed?: string;
}

export interface News {
  feeds: Feed[];
  /** Stories that no earlier brief told, best first. */
  stories: NewsStory[];
  /** There are more stories than were read. */
  isPartial: boolean;
}

/** Everything that a brief may speak of. */
export interface BriefFacts {
  type: BriefType;
  date: string;
  /** The moment that the brief speaks from. */
  now: number;
  profile: Pick<User, 'name' | 'locale' | 'timezone'>;
  /** Today's and tomorrow's. */
  meetings: Meeting[];
  /** At least those due by tomorrow, those with today's attendees and those done today. */
  commitments: Commitment[];
  openCommitments: number;
  /** Everyone whom the other facts refer to. */
  contacts: ReadonlyMap<string, Contact>;
  quietContacts: Counted<Contact>;
  waitingMail: Counted<Message>;
  suggestions: Counted<Suggestion>;
  /** At least those pending, failed or sent today. */
  drafts: Draft[];
  accounts: Account[];
  news: News;
  scenarios: Scenario[];
  /** The keys of the stories and evidence that earlier briefs told. */
  told: ReadonlySet<string>;
}
