export interface OutgoingFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface Files {
  /** The bytes of a file that a picker returned. */
  read: (uri: string) => Promise<Uint8Array>;
  readBase64: (uri: string) => Promise<string>;
  /** Offers a file through the system's share sheet. */
  share: (file: OutgoingFile) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  /** Removes the copies that picking and sharing left behind. */
  clear: () => Promise<void>;
}
