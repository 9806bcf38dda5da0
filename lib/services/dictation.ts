export type Dictation = Record<string, never>;
