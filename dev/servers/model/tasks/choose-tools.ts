import type { ChatData } from '@/backend/chat/pillar-answer';

import { namesIn, understand, type Understanding } from '../chat/understand';
import { peopleNamed } from '../chat/wishes';
import type { CompletionRequest, ToolCall } from '../protocol';

const MOST_NAMES = 3;

export function answer(data: ChatData, { messages, tools = [] }: CompletionRequest): ToolCall[] {
  if (messages.some(({ role }) => role === 'tool') || data.attachment?.cameWithQuestion) return [];
  const asked = understand(data);
  const isOffered = ({ name }: ToolCall): boolean =>
    tools.some((tool) => tool.function.name === name);

  return [...listsFor(asked), ...searchesFor(data, asked)].filter(isOffered);
}

function listsFor({ has, subjects }: Understanding): ToolCall[] {
  const direction = has('owedToUser') ? 'owed_to_user' : has('userOwes') ? 'user_owes' : 'both';
  const day = has('tomorrow') ? 1 : 0;
  const lists: [isWanted: boolean, name: string, input?: object][] = [
    [
      has('day', 'overdue', 'owedToUser', 'userOwes', 'commitments', 'completeCommitment'),
      'list_commitments',
      { direction, overdueOnly: has('overdue') },
    ],
    [has('drafts'), 'list_drafts'],
    [has('mail'), 'list_mail', { waitingOnly: !has('newest') }],
    [
      has('day', 'meetings'),
      'list_meetings',
      has('day', 'today', 'tomorrow') ? { firstDay: day, lastDay: day } : {},
    ],
    [has('quiet'), 'list_quiet_contacts'],
    [has('feeds'), 'list_feeds'],
    [has('scenarios'), 'list_scenarios'],
    [
      has('day', 'news') || (subjects.length > 0 && !has('feeds', 'scenarios')),
      'list_news',
      { topic: subjects.join(' ') },
    ],
  ];
  return lists.filter(([isWanted]) => isWanted).map(([, name, input = {}]) => ({ name, input }));
}

function searchesFor(data: ChatData, asked: Understanding): ToolCall[] {
  const { subjects } = asked;
  const capitalised = namesIn(data.question, subjects).slice(0, MOST_NAMES);
  const opened = data.records.find(({ id, type }) => id === data.about && type === 'contact');
  const known = opened ?? (capitalised.length === 0 ? peopleNamed(data, asked)[0] : undefined);
  if (known) return [{ name: 'look_up_person', input: { name: known.title } }];
  if (subjects.length === 0) return [];

  const words = capitalised.length > 0 ? capitalised : subjects.slice(0, MOST_NAMES);
  return [
    ...words.map((name) => ({ name: 'look_up_person', input: { name } })),
    { name: 'search_memory', input: { query: words.join(' ') } },
  ];
}
