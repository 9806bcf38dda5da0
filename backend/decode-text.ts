import { decodeBuffer } from 'encoding-sniffer';

/** Room for an XML declaration. A <meta> tag further on belongs to an article, not to the file. */
const DECLARATION_BYTES = 100;

export function decodeText(bytes: Buffer, charset?: string | null): string {
  return decodeBuffer(bytes, {
    transportLayerEncodingLabel: charset ?? undefined,
    defaultEncoding: 'utf-8',
    maxBytes: DECLARATION_BYTES,
  });
}
