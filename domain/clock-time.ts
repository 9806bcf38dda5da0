const TYPED_TIME = /^(\d{1,2})(?:\s*[:.h]?\s*(\d{2}))?\s*(?:h|uhr)?\s*(?:([ap])\.?m\.?)?$/i;
const MINUTES_PER_DAY = 24 * 60;

/** Reads a time as people type it (7, 730, 7:30, 7h30, 7.30 Uhr, 7:30 pm) as HH:MM. */
export function parseClockTime(typed: string): string | null {
  const [, hourText, minuteText = '0', half] = TYPED_TIME.exec(typed.trim()) ?? [];
  const [hour, minute] = [Number(hourText), Number(minuteText)];
  if (!hourText || hour > (half ? 12 : 23) || minute > 59) return null;
  const hourOfDay = half ? (hour % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : hour;
  return clockTimeOf(hourOfDay * 60 + minute);
}

export function shiftClockTime(time: string, minutes: number): string {
  return clockTimeOf(
    Number(time.slice(0, 2)) * 60 + Number(time.slice(3)) + minutes + MINUTES_PER_DAY,
  );
}

function clockTimeOf(minutes: number): string {
  return new Date(minutes * 60_000).toISOString().slice(11, 16);
}
