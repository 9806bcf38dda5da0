import path from 'node:path';

export const projectRoot = path.resolve(__dirname, '../..');

/** A place in `.dayward/`, where development keeps its data, logs and builds. */
export function localPath(...parts: string[]): string {
  return path.join(projectRoot, '.dayward', ...parts);
}
