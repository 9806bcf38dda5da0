export function RichEditor(): null {
  return null;
}
