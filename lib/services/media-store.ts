export interface MediaFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** Keeps attachments and the offline copies of brief audio. */
export interface MediaStore {
  /** Returns the url under which the file is kept. */
  put: (file: MediaFile) => Promise<string>;
  /** An address that a player or an image can load, or null when the file is gone. */
  get: (url: string) => Promise<string | null>;
  remove: (url: string) => Promise<void>;
}
