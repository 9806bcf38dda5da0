export function VoiceSetting(): null {
  return null;
}
