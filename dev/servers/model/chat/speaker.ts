import { localeCodes, type Locale } from '@/constants/locales';

/** In English, French and German. Each `%` takes the next value. */
export type Phrases<Name extends string = string> = Record<Name, [string, string, string]>;

export function speakerOf<Name extends string>(
  phrases: Phrases<Name>,
): (locale: Locale, phrase: Name, ...values: (string | number)[]) => string {
  return (locale, phrase, ...values) =>
    (phrases[phrase][localeCodes.indexOf(locale)] ?? '').replace(/%/g, () =>
      String(values.shift()),
    );
}

export function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
