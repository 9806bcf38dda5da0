export function zoneName(zone: string): string {
  return zone.replaceAll('_', ' ');
}
