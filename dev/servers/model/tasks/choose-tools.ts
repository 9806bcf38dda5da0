import type { ChatData } from '@/backend/chat/pillar-answer';

import { asTyped, understand, type Understanding } from '../chat/understand';
import type { CompletionRequest, ToolCall } from '../protocol';

const MOST_NAMES = 3;

export function answer(data: ChatData, { messages, tools = [] }: CompletionRequest): ToolCall[] {
  if (messages.some(({ role }) => role === 'tool') || data.attachment?.cameWithQuestion) return [];
  const asked = understand(data);
  const isOffered = ({ name }: ToolCall): boolean =>
    tools.some((tool) => tool.function.name === name);

  const calls = [...listsFor(asked), ...searchesFor(data, asked)].filter(isOffered);
  if (calls.length > 0 || data.about || asked.has('thanks', 'saveMemo', 'draftMail', 'file'))
    return calls;
  // With nothing to go on, the first tool gives the pillar's overview.
  return tools.slice(0, 1).map((tool) => ({ name: tool.function.name, input: {} }));
}

function listsFor({ has, subjects }: Understanding): ToolCall[] {
  const direction = has('owedToUser') ? 'owed_to_user' : has('userOwes') ? 'user_owes' : 'both';
  const day = has('tomorrow') ? 1 : 0;
  const lists: [isWanted: boolean, name: string, input?: object][] = [
    [
      has('overdue', 'owedToUser', 'userOwes', 'commitments', 'completeCommitment'),
      'list_commitments',
      { direction, overdueOnly: has('overdue') },
    ],
    [has('drafts'), 'list_drafts'],
    [has('mail'), 'list_mail', { waitingOnly: !has('newest') }],
    [
      has('meetings'),
      'list_meetings',
      has('today', 'tomorrow') ? { firstDay: day, lastDay: day } : {},
    ],
    [has('quiet'), 'list_quiet_contacts'],
    [has('feeds'), 'list_feeds'],
    [has('scenarios'), 'list_scenarios'],
    [
      has('news') || (subjects.length > 0 && !has('feeds', 'scenarios')),
      'list_news',
      { topic: subjects.join(' ') },
    ],
  ];
  return lists.filter(([isWanted]) => isWanted).map(([, name, input = {}]) => ({ name, input }));
}

function searchesFor(
  { question, about, records }: ChatData,
  { subjects }: Understanding,
): ToolCall[] {
  const opened = records.find(({ id }) => id === about);
  if (opened?.type === 'contact')
    return [{ name: 'look_up_person', input: { name: opened.title } }];
  if (subjects.length === 0) return [];

  const words = asTyped(question, subjects);
  const capitalised = words.filter((word) => /^\p{Lu}/u.test(word));
  const names = (capitalised.length > 0 ? capitalised : words).slice(0, MOST_NAMES);
  return [
    ...names.map((name) => ({ name: 'look_up_person', input: { name } })),
    { name: 'search_memory', input: { query: subjects.slice(0, 3).join(' ') } },
  ];
}
