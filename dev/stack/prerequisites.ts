import { accessSync, constants } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

/** A reason why development cannot start, shown as one line. */
export class SetupError extends Error {}

export function findProgram(name: string): string | undefined {
  const places = (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((folder) => path.join(folder, name));
  return places.find((place) => {
    try {
      accessSync(place, constants.X_OK);
      return true;
    } catch {
      return false;
    }
  });
}

export function requireEmulatorPrograms(): void {
  if (!findProgram('java'))
    throw new SetupError(
      'Java is missing: the Firestore emulator needs a JDK (17 or later) on PATH.',
    );
  if (!findProgram('firebase'))
    throw new SetupError(
      'The Firebase CLI is missing: install it with "npm install -g firebase-tools@14".',
    );
}

export async function requireFreePorts(ports: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    await new Promise((resolve, reject) => {
      const probe = createServer();
      probe.once('error', () =>
        reject(
          new SetupError(
            `Port ${port} (${name}) is in use: stop what holds it, or move Dayward with DAYWARD_PORT=9081.`,
          ),
        ),
      );
      probe.listen(port, '127.0.0.1', () => probe.close(resolve));
    });
  }
}
