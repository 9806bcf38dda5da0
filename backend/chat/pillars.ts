import type { Proposal } from '@/types/chat-action';
import type { Pillar } from '@/types/chat-message';

import type { ChatTool } from './tools/define';
import { searchTool } from './tools/memory';
import { listMeetings, listQuietContacts, lookUpPerson } from './tools/people';
import { listCommitments, listDrafts, listMail } from './tools/promises';
import { listFeeds, listNews, listScenarios } from './tools/world';

export interface PillarSetup {
  role: string;
  tools: Record<string, ChatTool>;
  actions: Proposal['kind'][];
}

export const pillars: Record<Exclude<Pillar, 'concierge'>, PillarSetup> = {
  keeper: {
    role: 'You are Keeper, the part of a personal chief of staff that tracks promises, drafts and mail.',
    tools: {
      list_commitments: listCommitments,
      list_drafts: listDrafts,
      list_mail: listMail,
      list_meetings: listMeetings,
      look_up_person: lookUpPerson,
      search_memory: searchTool('commitments', 'messages', 'meetings'),
    },
    actions: ['createCommitment', 'completeCommitment', 'draftMail', 'saveMemo'],
  },
  arbiter: {
    role: 'You are Arbiter, the part of a personal chief of staff that keeps relationships warm.',
    tools: {
      list_quiet_contacts: listQuietContacts,
      list_mail: listMail,
      list_meetings: listMeetings,
      look_up_person: lookUpPerson,
      search_memory: searchTool('contacts', 'facts', 'messages', 'meetings'),
    },
    actions: ['draftMail', 'logContact', 'createCommitment', 'saveMemo'],
  },
  cartographer: {
    role: 'You are Cartographer, the part of a personal chief of staff that watches the news and weighs what-ifs.',
    tools: {
      list_news: listNews,
      list_feeds: listFeeds,
      list_scenarios: listScenarios,
      search_memory: searchTool('scenarios'),
    },
    actions: ['addFeed', 'runScenario', 'saveMemo'],
  },
};
