import { readFileSync } from 'node:fs';
import path from 'node:path';

/** A file of the public sample collection, which is kept outside the repository. */
export function sampleFile(...parts: string[]) {
  const folder = process.env.DAYWARD_SAMPLES;
  if (!folder) throw new Error('Set DAYWARD_SAMPLES to the folder that holds the sample files.');
  return readFileSync(path.join(folder, ...parts));
}

export function sampleJson(...parts: string[]) {
  return JSON.parse(sampleFile(...parts).toString());
}
