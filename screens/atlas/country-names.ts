import de from 'cldr-localenames-full/main/de/territories.json';
import en from 'cldr-localenames-full/main/en/territories.json';
import fr from 'cldr-localenames-full/main/fr/territories.json';

import type { Locale } from '@/constants/locales';

/** Hermes has no Intl.DisplayNames, so the names come from the data behind it. */
const names: Record<Locale, Record<string, string>> = {
  en: en.main.en.localeDisplayNames.territories,
  fr: fr.main.fr.localeDisplayNames.territories,
  de: de.main.de.localeDisplayNames.territories,
};

export function countryName(code: string, locale: Locale): string {
  return names[locale][code] ?? code;
}

/** False for withdrawn codes such as Zaire's, which share their number with today's. */
export function isCurrentCountry(code: string): boolean {
  return code in names.en;
}
