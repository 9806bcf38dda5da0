import { expect, jest, test } from '@jest/globals';
import { Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { media } from '@/dev/phone/media-store';
import { files } from '@/lib/device/files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a shared file can be read back until the copies are cleared', async () => {
  await files.share({ name: 'contacts.vcf', mimeType: 'text/vcard', text: 'FN:Zoë' });
  const [uri, options] = shareAsync.mock.calls[0];
  expect(options).toEqual({ mimeType: 'text/vcard' });
  expect(Buffer.from(await files.read(uri)).toString()).toBe('FN:Zoë');
  expect(await files.readBase64(uri)).toBe(Buffer.from('FN:Zoë').toString('base64'));
  await files.clear();
  await expect(files.read(uri)).rejects.toThrow();
});

test('a folder that the system keeps does not stop the clearing', async () => {
  const copy = { delete: jest.fn() };
  const refuse = () => {
    throw new Error('Operation not permitted');
  };
  const cache = jest
    .spyOn(Paths, 'cache', 'get')
    .mockReturnValue({ list: () => [{ delete: refuse }, copy] });
  await files.clear();
  cache.mockRestore();
  expect(copy.delete).toHaveBeenCalled();
});

test('the local MediaStore keeps a file until it is removed', async () => {
  const url = await media.put({
    name: 'brief.mp3',
    mimeType: 'audio/mpeg',
    bytes: new Uint8Array([1, 2, 3]),
  });
  expect([...(await files.read(await media.get(url)))]).toEqual([1, 2, 3]);
  await media.remove(url);
  expect(await media.get(url)).toBeNull();
});
