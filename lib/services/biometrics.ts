export type Biometrics = Record<string, never>;
