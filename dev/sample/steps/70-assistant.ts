import type { UserScope } from '@/backend/records/user-scope';
import { attachTo } from '@/backend/scenarios/evidence';
import { recentSignals, recentStories } from '@/backend/scenarios/recent-signals';
import { DAY, HOUR } from '@/constants/time';
import { labelOf } from '@/domain/chat/labels';
import { replyIdOf } from '@/domain/chat/replies';
import { headlineOf } from '@/domain/scenarios/evidence';

import { people } from '../people';

const supply = { sign: 'Suppliers revise their forecasts', keywords: ['gas', 'pipeline'] };
const orders = { sign: 'Plants cut their shifts', keywords: ['shifts', 'factory orders'] };
const subsidy = { sign: 'A price cap reaches parliament', keywords: ['price cap', 'subsidy'] };
const bonds = { sign: 'Governments borrow more', keywords: ['bond sale'] };
const audits = {
  sign: 'Energy audits become mandatory',
  keywords: ['audit', 'reporting standard'],
};

export async function addSample(user: UserScope): Promise<void> {
  await Promise.all([addScenario(user), addConversation(user)]);
}

async function addScenario(user: UserScope): Promise<void> {
  await user.put('scenarios', 'gas-prices', {
    premise: 'What if gas prices double this winter?',
    horizon: 'month',
    factors: ['Storage', 'Client budgets'],
    outcomes: [
      {
        title: 'Clients delay new projects',
        likelihood: 55,
        signs: [supply.sign, orders.sign],
        risks: ['Two renewals slip to the second quarter.'],
      },
      {
        title: 'Subsidies absorb the shock',
        likelihood: 30,
        signs: [subsidy.sign, bonds.sign],
        risks: ['The cost returns next year, as higher levies.'],
      },
      {
        title: 'Demand for audits surges',
        likelihood: 15,
        signs: [audits.sign],
        risks: ['The team cannot staff the extra work.'],
      },
    ],
    basis: (await recentStories(user, 'gas grid', 2)).map(headlineOf),
    suggestedWatches: [supply, orders, subsidy, bonds, audits],
    watches: [supply],
    createdAt: user.server.now() - DAY,
  });
  await attachTo(user, 'gas-prices', await recentSignals(user));
}

async function addConversation(user: UserScope): Promise<void> {
  const { amira } = people;
  const budget = await user.require('commitments', 'signed-budget');
  const deck = await user.require('commitments', 'offsite-deck');
  const conversation = { pillar: 'keeper', conversationId: 'amira' } as const;
  const createdAt = user.server.now() - HOUR;

  await user.transact((transaction) => {
    transaction.put('chatMessages', 'amira', {
      ...conversation,
      role: 'user',
      text: 'What is still open with Amira?',
      createdAt,
    });
    transaction.put('chatMessages', replyIdOf('amira'), {
      ...conversation,
      role: 'assistant',
      text: 'Two things. She owes you the signed budget, due yesterday. You owe her the offsite deck by tomorrow.',
      citations: [budget, deck].map((commitment) => ({
        collection: 'commitments',
        id: commitment.id,
        label: labelOf('commitments', commitment),
      })),
      actions: [
        {
          proposal: {
            kind: 'draftMail',
            reason: 'chase',
            source: { collection: 'commitments', id: budget.id },
            contactId: amira.id,
            personName: amira.name,
            about: 'The signed budget',
          },
        },
      ],
      createdAt: createdAt + 1,
    });
  });
}
