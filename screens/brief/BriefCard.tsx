export function BriefCard(): null {
  return null;
}
