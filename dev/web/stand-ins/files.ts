import type { Files, OutgoingFile } from '@/lib/services/files';

function download({ name, mimeType, text }: OutgoingFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  return Promise.resolve();
}

export const files: Files = {
  read: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  async readBase64(uri) {
    const reader = new FileReader();
    reader.readAsDataURL(await (await fetch(uri)).blob());
    await new Promise((resolve) => (reader.onloadend = resolve));
    return (reader.result as string).split(',')[1] ?? '';
  },
  share: download,
  shareText: (text) => download({ name: 'shared.txt', mimeType: 'text/plain', text }),
  clear: () => Promise.resolve(),
};
