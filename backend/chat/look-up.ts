import { generateText, stepCountIs, tool } from 'ai';

import { DATA_IS_NOT_INSTRUCTION, languageModel } from '../model/client';
import type { PillarSetup } from './pillars';
import type { ShownRecords } from './shown-records';
import type { ChatTool } from './tools/define';
import { callModel, type Turn } from './turn';

const MOST_ROUNDS = 2;
const MOST_LOOKUPS = 6;

const INSTRUCTIONS = `Call the tools that fetch what is needed to answer the user's question or to do what they ask, several at once if that helps. Look up anyone whom they name. Do not answer yet: when nothing more is needed, say only "ready".`;

export interface Lookup {
  tool: string;
  input: Record<string, unknown>;
  /** The ids of the records that it gave. */
  found: string[];
  total?: number;
}

/**
 * Lets the model call the pillar's tools. This is a request apart from the answer's, because many
 * servers cannot offer tools and enforce an answer's schema at once.
 */
export async function lookUp(
  turn: Turn,
  pillar: PillarSetup,
  shown: ShownRecords,
  data: object,
): Promise<Lookup[]> {
  const lookups: Lookup[] = [];
  const failures: unknown[] = [];

  async function run(name: string, chosen: ChatTool, input: Lookup['input']): Promise<object> {
    if (lookups.length === MOST_LOOKUPS) return { error: 'No more lookups are allowed.' };
    const lookup: Lookup = { tool: name, input, found: [] };
    lookups.push(lookup);
    const { found, total } = await chosen.run(turn.user, input);
    const records = await shown.show(found.filter(({ record }) => record.id !== turn.question.id));
    Object.assign(lookup, { found: records.map(({ id }) => id), total });
    return { records, total };
  }

  const tools = Object.entries(pillar.tools).map(([name, chosen]) => [
    name,
    tool({
      description: chosen.description,
      inputSchema: chosen.input,
      execute: (input) => run(name, chosen, input).catch((error: unknown) => failures.push(error)),
    }),
  ]);
  await callModel(turn, (abortSignal) =>
    generateText({
      model: languageModel(turn.user.server.settings),
      system: `${pillar.role}\n${INSTRUCTIONS}\n\n${DATA_IS_NOT_INSTRUCTION}`,
      prompt: JSON.stringify(data),
      tools: Object.fromEntries(tools),
      stopWhen: [stepCountIs(MOST_ROUNDS), () => failures.length > 0],
      abortSignal,
      maxRetries: 0,
    }),
  );

  // An answer without its lookup would say that there is nothing.
  if (failures.length > 0) throw failures[0];
  return lookups;
}
