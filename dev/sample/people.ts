import type { Locale } from '@/constants/locales';

export interface SamplePerson {
  /** Also the id of their contact. */
  id: string;
  name: string;
  email: string;
  company: string;
  language: Locale;
}

function person(id: string, name: string, company: string, language: Locale): SamplePerson {
  return { id, name, email: `${id}@example.org`, company, language };
}

/** The people who recur in the sample account's contacts, mail, meetings and news. All made up. */
export const people = {
  amira: person('amira', 'Amira Haddad', 'Helvane Capital', 'fr'),
  jonas: person('jonas', 'Jonas Weber', 'Nordvolt Netze', 'de'),
  priya: person('priya', 'Priya Nair', 'Lumen & Ashe', 'en'),
  sofia: person('sofia', 'Sofia Oliveira', 'Tejo Ventures', 'en'),
  marc: person('marc', 'Marc Dubois', 'Dubois Avocats', 'fr'),
  tom: person('tom', 'Tom Okafor', 'Brightmoor', 'en'),
};
