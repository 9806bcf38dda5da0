import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import { chunk } from '@/domain/lists';

/** SecureStore may refuse more than 2 KB, and a character takes up to four bytes. */
const PIECE_CHARACTERS = 500;
/** Readable by the background task, and left out of backups. */
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** SecureStore allows few characters in a key, and Firebase's keys hold others. */
function safeName(key: string): string {
  return key.replace(/[^A-Za-z0-9.-]/g, (character) => `_${character.charCodeAt(0)}_`);
}

async function pieceNames(name: string): Promise<string[]> {
  return JSON.parse((await getItemAsync(name, options)) ?? '[]') as string[];
}

async function removeAll(names: string[]): Promise<void> {
  await Promise.all(names.map((name) => deleteItemAsync(name, options)));
}

/** The keychain or keystore, in the shape in which Firebase Auth keeps its session. */
export const secureStorage = {
  async getItem(key: string): Promise<string | null> {
    const names = await pieceNames(safeName(key));
    const pieces = await Promise.all(names.map((name) => getItemAsync(name, options)));
    return names.length === 0 || pieces.includes(null) ? null : pieces.join('');
  },

  /** The new pieces are whole before the list names them, so a crash leaves the old value. */
  async setItem(key: string, value: string): Promise<void> {
    const name = safeName(key);
    const before = await pieceNames(name);
    const side = before[0] === `${name}.a0` ? 'b' : 'a';
    const pieces = new Map(
      chunk([...value], PIECE_CHARACTERS).map((piece, index) => [
        `${name}.${side}${index}`,
        piece.join(''),
      ]),
    );
    await Promise.all(
      Array.from(pieces, ([pieceName, piece]) => setItemAsync(pieceName, piece, options)),
    );
    await setItemAsync(name, JSON.stringify([...pieces.keys()]), options);
    await removeAll(before);
  },

  async removeItem(key: string): Promise<void> {
    await removeAll([safeName(key), ...(await pieceNames(safeName(key)))]);
  },
};
