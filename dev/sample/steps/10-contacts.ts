import type { UserScope } from '@/backend/records/user-scope';
import { DAY, HOUR } from '@/constants/time';
import { foldText } from '@/domain/fold-text';

import { people } from '../people';

type Rhythm = [cadenceDays: number, daysSinceContact: number | null, notes?: string];

const recurring: Record<keyof typeof people, Rhythm> = {
  sofia: [
    30,
    66,
    'Led our seed round. Knows every venue in Lisbon. Prefers a call to a long mail.',
  ],
  jonas: [30, 48, 'Heads grid strategy. Met at the Hamburg energy forum. Sails in summer.'],
  priya: [14, 17, 'Audit partner. Wants figures a day before any meeting.'],
  amira: [14, 3, 'Signs off the budget. Writes in French.'],
  marc: [30, 2, 'Our counsel for commercial terms.'],
  tom: [7, 1],
};

const others: [name: string, company: string, ...Rhythm][] = [
  ['Aiko Tanabe', 'Kitamori Trading', 90, 41],
  ['Anders Lindqvist', 'Fjellkraft', 60, 22, 'Ask about the storage pilot.'],
  ['Beatriz Camacho', 'Tejo Ventures', 60, 35],
  ['Camille Roussel', 'Atelier Roussel', 30, 12],
  ['Chidi Nwosu', 'Brightmoor', 30, 9],
  ['Daniel Ashworth', 'Lumen & Ashe', 90, 58],
  ['Elif Karaca', 'Marmara Freight', 60, 18],
  ['Élodie Marchand', 'Helvane Capital', 30, 6],
  ['Farah Siddiqui', 'Northgate Health', 90, 70, 'Former colleague. Two children.'],
  ['Florian Brückner', 'Nordvolt Netze', 60, 27],
  ['Giulia Ferrante', 'Studio Ferrante', 180, 96],
  ['Hannah Whitlock', 'Whitlock Search', 90, 15],
  ['Henrik Møller', 'Østhavn Shipping', 180, 120],
  ['Inês Carvalho', 'Casa do Miradouro', 60, 8, 'Runs the offsite venue.'],
  ['Jamal Whitaker', 'Corvid Analytics', 30, 20],
  ['Katharina Vogt', 'Vogt & Söhne', 90, 44],
  ['Liam Gallacher', 'Clyde Robotics', 60, 31],
  ['Lucía Ortega', 'Solano Energía', 60, 13],
  ['Mateusz Zieliński', 'Wisła Software', 90, 63],
  ['Mei-Ling Chou', 'Harbourline Bank', 30, 4],
  ['Nadia Benali', 'Dubois Avocats', 90, 25],
  ['Oliver Strand', '', 180, 88, 'Mentor. Lunch twice a year.'],
  ['Rohan Mehta', 'Saffron Labs', 30, null],
  ['Ruth Adeyemi', 'Kestrel Foundation', 30, null],
  ['Yannick Le Goff', 'Armor Éolien', 60, null],
];

export async function addSample(user: UserScope): Promise<void> {
  const contacts = [
    ...Object.entries(people).map(([key, person]) => ({
      ...person,
      rhythm: recurring[key as keyof typeof people],
    })),
    ...others.map(([name, company, ...rhythm]) => {
      const id = foldText(name).replace(/\W+/g, '-');
      return { id, name, company, email: `${id}@example.org`, rhythm };
    }),
  ];
  await user.writeEach(contacts, (transaction, { rhythm: [cadenceDays, days, notes], ...person }) =>
    transaction.put('contacts', person.id, {
      ...person,
      emails: [person.email],
      cadenceDays,
      notes,
      lastInteractionAt: days === null ? null : user.server.now() - days * DAY - HOUR,
    }),
  );
}
