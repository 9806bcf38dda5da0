import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { AppError } from '@/domain/app-error';
import { translatorFor } from '@/locales';

export interface InspectOptions {
  from?: string;
  to?: string;
  zone?: string;
}

/** A file in kinds/, named after its kind, that hands a file's bytes to the product's own reader. */
interface Kind {
  inspect: (bytes: Buffer, options: InspectOptions) => unknown;
}

async function inspectFile(): Promise<unknown> {
  const text = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { from: text, to: text, zone: text },
  });
  const [kind = '', file] = positionals;
  const folder = path.join(__dirname, 'kinds');
  const kinds = readdirSync(folder).map((name) => path.parse(name).name);
  if (!file || !kinds.includes(kind))
    throw new Error(`Usage: npm run -s inspect -- ${kinds.join('|')} FILE`);
  const { inspect } = (await import(path.join(folder, `${kind}.ts`))) as Kind;
  return inspect(readFileSync(path.resolve(process.env.INIT_CWD ?? '.', file)), values);
}

inspectFile().then(
  (result) => console.log(JSON.stringify(result, null, 2)),
  (error: Error) => {
    console.error(
      error instanceof AppError ? translatorFor('en')(error.code, error.params) : error.message,
    );
    process.exitCode = 1;
  },
);
