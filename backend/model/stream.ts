import { Output, streamText, type DeepPartial, type ImagePart } from 'ai';

import type { Settings } from '../settings';
import { DATA_IS_NOT_INSTRUCTION, languageModel, type ModelTask } from './client';

interface Streaming<Answer> {
  signal: AbortSignal;
  image?: ImagePart;
  /** Receives the answer as far as it has come, not yet checked. */
  onPartial: (answer: DeepPartial<Answer>) => void;
}

/** Streams one schema-checked answer. The caller reserves the call and words its failure. */
export async function streamModelTask<Answer>(
  settings: Settings,
  task: ModelTask<Answer>,
  { signal, image, onPartial }: Streaming<Answer>,
): Promise<Answer> {
  const text = JSON.stringify(task.data);
  // The SDK reports a failure here, and then ends its stream as though nothing had happened.
  let failure: unknown;
  const result = streamText({
    model: languageModel(settings),
    system: `${task.instructions}\n\n${DATA_IS_NOT_INSTRUCTION}`,
    messages: [{ role: 'user', content: image ? [{ type: 'text', text }, image] : text }],
    output: Output.object({ name: task.name, schema: task.answer }),
    abortSignal: signal,
    maxRetries: 0,
    onError: ({ error }) => {
      failure ??= error;
    },
  });
  for await (const partial of result.partialOutputStream) onPartial(partial);
  signal.throwIfAborted();
  if (failure) throw failure;
  return result.output;
}
