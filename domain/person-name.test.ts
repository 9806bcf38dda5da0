import { expect, test } from 'vitest';

import { firstNameOf, spokenName } from './person-name';

test.each([
  ['Weber, Jonas (Sales)', 'Jonas Weber', 'Jonas'],
  ['van der Berg, Anne-Marie', 'Anne-Marie van der Berg', 'Anne-Marie'],
  ['Roth, Dr. Eva', 'Dr. Eva Roth', 'Eva'],
  ['Jonas Weber, PhD', 'Jonas Weber, PhD', 'Jonas'],
  ['Jonas Weber, Nordvolt', 'Jonas Weber, Nordvolt', 'Jonas'],
])('%s is %s, or %s', (written, spoken, first) => {
  expect([spokenName(written), firstNameOf(written)]).toEqual([spoken, first]);
});
