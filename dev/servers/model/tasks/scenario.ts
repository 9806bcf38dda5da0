import { keyWordsOf } from '@/backend/model/relevance';
import type { ScenarioAnswer, ScenarioData } from '@/backend/scenarios/run';

import { capitalise, speakerOf } from '../chat/speaker';
import { asTyped, localeOf } from '../chat/understand';

const say = speakerOf({
  'gradual.title': [
    'A gradual shift, led by “%”',
    'Une évolution progressive, portée par « % »',
    'Ein allmählicher Wandel, getrieben von „%“',
  ],
  'gradual.sign': [
    '“%” keeps returning to the news',
    "« % » revient souvent dans l'actualité",
    '„%“ taucht immer wieder in Meldungen auf',
  ],
  'gradual.risk': [
    'Plans made today go stale before anyone notices.',
    "Les plans d'aujourd'hui vieillissent sans que personne ne le remarque.",
    'Heutige Pläne veralten, bevor es jemand merkt.',
  ],
  'calm.title': [
    'It blows over, as “%” holds steady',
    'Tout se calme, « % » restant stable',
    'Es legt sich, weil „%“ stabil bleibt',
  ],
  'calm.sign': [
    'Forecasts for “%” stay unchanged',
    'Les prévisions sur « % » ne bougent pas',
    'Die Prognosen zu „%“ bleiben unverändert',
  ],
  'calm.risk': [
    'You spend time and money on precautions you did not need.',
    'Vous consacrez temps et argent à des précautions inutiles.',
    'Sie stecken Zeit und Geld in unnötige Vorsorge.',
  ],
  'sharp.title': [
    'A sharp turn, set off by “%”',
    'Un tournant brutal, déclenché par « % »',
    'Eine jähe Wende, ausgelöst durch „%“',
  ],
  'sharp.sign': [
    'Urgent measures on “%” are announced',
    "Des mesures d'urgence sur « % » sont annoncées",
    'Eilmaßnahmen zu „%“ werden angekündigt',
  ],
  'sharp.risk': [
    'Clients and partners freeze decisions at short notice.',
    'Clients et partenaires gèlent leurs décisions sans préavis.',
    'Kunden und Partner legen Entscheidungen kurzfristig auf Eis.',
  ],
});

const SHARP_TURN = { week: 10, month: 15, year: 25 };

/** Three stock courses around the factors. Time and related news make a sharp turn likelier. */
export function answer({
  premise,
  horizon,
  factors,
  language,
  signals,
}: ScenarioData): ScenarioAnswer {
  const locale = localeOf(language);
  const keywordsIn = (text: string): string[] =>
    asTyped(text, keyWordsOf(text, locale))
      .filter(({ length }) => length <= 60)
      .slice(0, 3);
  const topics = [...new Set([...factors, ...keywordsIn(premise)].map(capitalise))];
  const sharp = SHARP_TURN[horizon] + Math.min(signals.length, 5) * 2;
  const likelihoods = { gradual: 50, calm: 50 - sharp, sharp };

  return {
    outcomes: (['gradual', 'calm', 'sharp'] as const).map((course, index) => {
      const factor = capitalise(factors[index % factors.length] ?? '');
      const watched = new Set([factor, topics[(index + 1) % topics.length] ?? factor]);
      return {
        title: say(locale, `${course}.title`, factor),
        likelihood: likelihoods[course],
        signs: [...watched].map((topic) => ({
          sign: say(locale, `${course}.sign`, topic),
          keywords: keywordsIn(topic),
        })),
        risks: [say(locale, `${course}.risk`)],
      };
    }),
    informedBy: signals.slice(0, 3).map(({ number }) => number),
  };
}
