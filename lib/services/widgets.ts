export type Widgets = Record<string, never>;
