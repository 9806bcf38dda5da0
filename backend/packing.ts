import { gunzipSync, gzipSync } from 'node:zlib';

/** Large values are stored as bytes, which Firestore neither parses nor indexes item by item. */
export function pack(value: unknown): Buffer {
  return gzipSync(JSON.stringify(value), { level: 3 });
}

export function unpack<Value>(bytes: Buffer): Value {
  return JSON.parse(gunzipSync(bytes).toString()) as Value;
}
