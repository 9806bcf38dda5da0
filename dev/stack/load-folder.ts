import { readdirSync } from 'node:fs';
import path from 'node:path';

/** Imports every module of a folder, by file name, so that adding a file is all it takes. */
export async function loadFolder<Module>(folder: string): Promise<Map<string, Module>> {
  const files = readdirSync(folder).filter((file) => /(?<!\.test)\.ts$/.test(file));
  const modules = new Map<string, Module>();
  for (const file of files.sort()) {
    modules.set(path.basename(file, '.ts'), (await import(path.join(folder, file))) as Module);
  }
  return modules;
}
