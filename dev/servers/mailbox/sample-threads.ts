import type { SendMailOptions } from 'nodemailer';

import { people } from '../../sample/people';

interface Correspondent {
  name: string;
  email: string;
}

export interface SampleThread {
  with: Correspondent;
  /** Whom it is written to, where the owner is only in copy. */
  copiedFrom?: Correspondent;
  subject: string;
  mails: [direction: 'in' | 'out', daysAgo: number, text: string, more?: SendMailOptions][];
}

const { amira, jonas, marc, priya, sofia, tom } = people;
// Not contacts of the sample account, so that it has people to propose.
const lena = { name: 'Lena Fischer', email: 'lena.fischer@example.net' };
const daniel = { name: 'Daniel Reyes', email: 'daniel.reyes@example.net' };
const chloe = { name: 'Chloé Bernard', email: 'chloe.bernard@example.net' };

const attached = (filename: string): SendMailOptions => ({
  attachments: [{ filename, content: filename }],
});

const conversations: SampleThread[] = [
  {
    with: marc,
    subject: 'Helvane term sheet',
    mails: [
      [
        'in',
        1.3,
        'Dear Claire,\n\nMy comments on the term sheet are attached. Clause 7 gives Helvane a veto over new hires, which I would not accept. Could you rework it?\n\nBest regards,\nMarc',
        attached('Term sheet, comments.pdf'),
      ],
      [
        'out',
        0.9,
        "Thanks Marc, you are right about clause 7. I'll get you the revised terms by Monday.\n\nClaire",
      ],
    ],
  },
  {
    with: amira,
    subject: 'Budget annuel',
    mails: [
      [
        'out',
        21.2,
        'Bonjour Amira,\n\nVoici la version finale du budget. Pourriez-vous le faire signer ?\n\nBien à vous,\nClaire',
        attached('Budget.xlsx'),
      ],
      [
        'in',
        20.1,
        'Bonjour Claire,\n\nBien reçu, merci. Le comité le relit en ce moment.\n\nCordialement,\nAmira',
      ],
    ],
  },
  {
    with: amira,
    subject: 'Ordre du jour du comité',
    mails: [
      [
        'in',
        2.1,
        "Bonjour Claire,\n\nLe comité d'investissement aimerait entendre votre avis sur les prix de l'énergie. Préférez-vous intervenir en début ou en fin de séance ?\n\nCordialement,\nAmira",
      ],
    ],
  },
  {
    with: tom,
    subject: 'Lisbon offsite: venue',
    mails: [
      [
        'in',
        6.2,
        'Hi Claire,\n\nTwo venues are free for the offsite: a quinta near Sintra and a hotel in Alfama. Which do you prefer?\n\nTom',
      ],
      ['out', 5.9, 'Alfama, as long as it has a room for thirty with daylight.\n\nClaire'],
      [
        'in',
        0.12,
        'It has, and they are holding it for us until the end of the week. Can you confirm the headcount?\n\nTom\n\n-- \nTom Okafor, Operations\nBrightmoor',
      ],
    ],
  },
  {
    with: lena,
    subject: 'Podium beim Energieforum',
    mails: [
      [
        'in',
        12.3,
        'Liebe Frau Martin,\n\nhätten Sie Lust, beim Energieforum über Netzinvestitionen zu sprechen?\n\nHerzliche Grüße\nLena Fischer',
      ],
      [
        'out',
        11.9,
        'Liebe Frau Fischer,\n\nsehr gern, vielen Dank für die Einladung.\n\nClaire Martin',
      ],
      [
        'in',
        1.05,
        'Liebe Frau Martin,\n\nwunderbar! Ich schicke Ihnen das Programm bis Freitag. Könnten Sie mir eine kurze Biografie senden?\n\nHerzliche Grüße\nLena Fischer',
      ],
    ],
  },
  {
    with: daniel,
    subject: 'Reference for Hannah Cole',
    mails: [
      [
        'in',
        3.2,
        'Hello Claire,\n\nHannah Cole has applied to lead our finance team and named you as a reference. Do you have fifteen minutes for a call this week?\n\nDaniel',
      ],
    ],
  },
  {
    with: chloe,
    subject: 'Déjeuner',
    mails: [
      [
        'in',
        4.15,
        'Salut Claire,\n\nJe suis à Genève la semaine prochaine. On déjeune ensemble mardi ?\n\nChloé',
      ],
    ],
  },
  {
    with: tom,
    copiedFrom: marc,
    subject: 'Office lease signed',
    mails: [
      [
        'in',
        0.3,
        'Marc, the landlord countersigned this morning. The copy is attached for your files.\n\nTom',
        attached('Lease, signed.pdf'),
      ],
    ],
  },
  {
    with: daniel,
    subject: 'Storage market note',
    mails: [
      [
        'in',
        1.8,
        'Claire, this is the note I mentioned. Battery prices fell by a fifth last year, and page 4 has the figures for Iberia.\n\nDaniel',
        attached('Storage market.pdf'),
      ],
    ],
  },
  {
    with: priya,
    subject: 'Audit planning',
    mails: [
      [
        'in',
        17.4,
        'Hi Claire,\n\nWho ran your audit last year? Ours has become slow and dear.\n\nPriya',
      ],
      ['out', 17.05, 'Harlow & Finch, and we were happy with them.\n\nClaire'],
    ],
  },
];

const listHeaders = { headers: { 'List-Unsubscribe': '<mailto:leave@example.net>' } };

const automatic: SampleThread[] = [
  {
    with: { name: 'Grid Weekly', email: 'letter@example.net' },
    subject: 'Why is winter power so dear?',
    mails: [
      [
        'in',
        0.4,
        '',
        {
          ...listHeaders,
          html: '<h1>Grid Weekly</h1><img src="https://example.net/open.gif"><p>A calm, cold fortnight drained gas storage across Europe. We will follow the story next week.</p>',
        },
      ],
    ],
  },
  {
    with: jonas,
    subject: 'Automatische Antwort: Unterlagen für den Beirat',
    mails: [
      [
        'in',
        9,
        'Ich bin derzeit nicht im Büro und melde mich nach meiner Rückkehr.',
        { headers: { 'Auto-Submitted': 'auto-replied' } },
      ],
    ],
  },
  {
    with: { name: 'Alpenair', email: 'no-reply@example.net' },
    subject: 'Your booking to Lisbon',
    mails: [
      [
        'in',
        2.6,
        'Your flight from Geneva to Lisbon is confirmed. Your booking reference is K7Q2LM.',
      ],
    ],
  },
  {
    with: { name: 'Mail Delivery System', email: 'mailer-daemon@example.com' },
    subject: 'Undelivered Mail Returned to Sender',
    mails: [
      [
        'in',
        7.5,
        'Your message to h.cole@example.net could not be delivered: the mailbox does not exist.',
      ],
    ],
  },
];

/** An exchange every so many days, from which a cadence can be learned. */
function history(
  person: Correspondent,
  lastDaysAgo: number,
  everyDays: number,
  subjects: string[],
): SampleThread[] {
  return subjects.map((subject, index) => {
    const daysAgo = lastDaysAgo + index * everyDays;
    return {
      with: person,
      subject,
      mails: [
        ['out', daysAgo + 0.2, subject],
        ['in', daysAgo, subject],
      ],
    };
  });
}

export const sampleThreads: SampleThread[] = [
  ...conversations,
  ...automatic,
  ...history(jonas, 48.05, 30, [
    'Netzausbau Nord',
    'Termin im Herbst',
    'Quartalszahlen',
    'Besuch in Hamburg',
  ]),
  ...history(sofia, 66.05, 30, [
    'Fund update',
    'Porto visit',
    'Two founders to meet',
    'Catching up',
  ]),
  ...history(priya, 33, 14, ['Board dates', 'Hiring plan', 'Pricing review', 'Workshop notes']),
  ...history(daniel, 34, 14, [
    'Model assumptions',
    'Conference plans',
    'Analyst call',
    'Reading list',
  ]),
  ...history(lena, 70, 60, ['Rückblick auf das Forum', 'Gastbeitrag', 'Studie zum Strommarkt']),
  ...history(chloe, 45, 45, ['Des nouvelles', 'Ton article', 'Week-end à Annecy']),
];
