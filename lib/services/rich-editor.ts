export type RichEditorProps = Record<string, never>;
