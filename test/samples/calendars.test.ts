import { expect, test } from 'vitest';

import { inspect } from '@/dev/inspect/kinds/calendar';

import { sampleFile, sampleJson } from '../support/samples';

test.each(Object.entries(sampleJson('calendars', 'expected.json')))(
  'reads %s',
  (file, { from, to, occurrences }) => {
    expect(inspect(sampleFile('calendars', file), { from, to, zone: 'UTC' })).toEqual(occurrences);
  },
);
