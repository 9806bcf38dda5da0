import { expect, test } from 'vitest';

import { countriesNamedIn } from '.';

test.each([
  ['Germany fast-tracks its grid bill', ['DE']],
  ['U.S. and China resume talks', ['US', 'CN']],
  ['Russian envoy arrives in Turkey', ['TR', 'RU']],
  ['Storm reaches Papua New Guinea', ['PG']],
  ['South Sudan reopens its pipeline', ['SS']],
  ['Wildfire spreads in New Mexico', ['US']],
  ['Talks resume in Northern Ireland', ['GB']],
  ['Côte d’Ivoire : le cacao flambe', ['CI']],
  ['Les États-Unis sanctionnent des banques iraniennes', ['US', 'IR']],
  ['Le gouvernement italien recule', ['IT']],
  ['Séisme au Chili', ['CL']],
  ['Niger : la junte ferme la frontière', ['NE']],
  ['Russlands Wirtschaft schrumpft', ['RU']],
  ['Die französischen Bauern protestieren', ['FR']],
  ['Wahl in den Niederlanden', ['NL']],
  ['Zölle der Vereinigten Staaten steigen', ['US']],
  ['Vulkanausbruch auf Island', ['IS']],
  ['Jordan closes its border with Syria', ['JO', 'SY']],
  ['Floods in Chad', ['TD']],
  ['Georgia votes as Tbilisi fills with protesters', ['GE']],
  ['Michael Jordan sells his team', []],
  ['Jordan scores 40 points', []],
  ['Chad Smith joins the board', []],
  ['How to cook a turkey', []],
  ['How to Carve a Turkey', []],
  ['Turkey prices rise before Thanksgiving', []],
  ['Senate race tightens in Georgia', []],
  ['Fire in Lebanon, Ohio', ['US']],
  ['Crash in Paris closes a road', []],
  ['Latin American markets rally', []],
  ['Guinea pigs and French fries', []],
  ['Tell us what you think', []],
  ['TELL US WHAT YOU THINK', []],
  ['Why you should learn Spanish', []],
  ['Long Island traffic worsens', []],
])('%s', (title, countries) => {
  expect(countriesNamedIn({ title, summary: '' })).toEqual(countries);
});
