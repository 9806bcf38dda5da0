import { people } from '../../sample/people';

type Article = [minutesOld: number, title: string, summary: string, point?: [number, number]];

export interface Paper {
  name: string;
  articles: Article[];
}

/** Made-up papers with made-up news, by the path that serves each. */
export const papers: Record<string, Paper> = {
  energy: {
    name: 'Energy Wire',
    articles: [
      [
        24,
        'Germany fast-tracks its energy grid bill',
        `Parliament will vote next week on shorter permits for high-voltage lines. ${people.jonas.company} expects to bring two northern corridors forward by a year.`,
      ],
      [
        65,
        'Norway raises gas export forecast',
        'Two fields returned early from maintenance, which lifts expected pipeline deliveries by four per cent this quarter.',
      ],
      [
        190,
        'Floating wind farm joins the grid off Lisbon',
        `The 300 MW project, backed by ${people.sofia.company}, delivered its first power overnight.`,
        [38.7, -9.3],
      ],
      [
        310,
        'Algeria signs hydrogen pipeline accord with Germany',
        'The energy ministries agreed on a feasibility study, with a decision due in eighteen months.',
      ],
      [
        420,
        'Solar auction clears at a record low in Abu Dhabi',
        'The winning bid includes six hours of battery storage for the evening energy peak.',
        [24.45, 54.38],
      ],
      [
        540,
        'Nigeria opens its power grid to private operators',
        'Six regional concessions go to tender in spring, each for twenty years.',
      ],
      [
        700,
        'Trade fair moves to a larger hall',
        'The organisers expect a fifth more exhibitors than last year.',
      ],
    ],
  },
  markets: {
    name: 'Market Ledger',
    articles: [
      [
        41,
        'Germany fast-tracks energy grid bill, lifting utilities',
        'Network operators led the index after the cabinet approved the shorter permits.',
      ],
      [
        95,
        'Chipmakers cut orders for the second quarter',
        'Equipment suppliers report postponed deliveries as inventories stay above their five-year average.',
      ],
      [
        150,
        'France plans a larger green bond sale',
        `The treasury has sounded out investors, among them ${people.amira.company}, about a twenty-year issue.`,
      ],
      [
        260,
        'Central bank holds interest rates and signals patience',
        'Officials want two more quarters of wage data before they move.',
      ],
      [
        380,
        'Freight rates ease as port queues shorten in Dubai',
        'Container waiting times have halved since the new berth opened.',
        [25.01, 55.06],
      ],
      [
        610,
        'German factory orders beat forecasts',
        'Demand for machinery and electrical equipment rose for a third month.',
      ],
    ],
  },
  world: {
    name: 'World Desk',
    articles: [
      [
        33,
        'Germany fast-tracks its energy grid bill after late talks',
        'The coalition settled its dispute over underground cables shortly before midnight.',
      ],
      [
        120,
        'Food agency convenes grain talks in Rome',
        'Exporters and importers will discuss a shared reserve after two poor harvests.',
        [41.88, 12.49],
      ],
      [
        230,
        'Climate negotiators agree on a reporting standard',
        'Large companies would publish comparable figures from the year after next.',
      ],
      [
        350,
        'Trade ministers meet in Addis Ababa',
        'The talks aim at one customs form for the whole continent.',
        [9.01, 38.76],
      ],
      [
        480,
        'Ferry strike ends in Piraeus',
        'Crews accepted a two-year pay deal, and sailings resume in the morning.',
        [37.94, 23.64],
      ],
    ],
  },
  earth: {
    name: 'Earth Watch',
    articles: [
      [
        55,
        'M 4.8 earthquake north of Crete',
        'Depth 31 km. Light shaking was felt, and no damage is reported.',
        [35.9, 25.1],
      ],
      [205, 'M 4.5 earthquake near Samos', 'Depth 12 km. No tsunami is expected.', [37.9, 26.8]],
      [
        445,
        'Gale warning for the northern Aegean',
        'Gusts of up to 90 km/h are forecast until tomorrow noon.',
        [39.6, 25.0],
      ],
    ],
  },
  monde: {
    name: 'Le Fil du monde',
    articles: [
      [
        28,
        'L’Allemagne accélère sa loi sur le réseau électrique',
        'Le Parlement votera la semaine prochaine des permis plus rapides pour le transport de l’énergie.',
      ],
      [
        110,
        'Des négociations sur les céréales s’ouvrent à Rome',
        'Une réserve commune est à l’étude après deux mauvaises récoltes.',
        [41.88, 12.49],
      ],
      [
        240,
        'Le gouvernement marocain lance un plan pour l’eau',
        'Trois usines de dessalement doivent ouvrir en quatre ans.',
      ],
      [
        400,
        'La Norvège relève ses prévisions d’exportation de gaz',
        'Deux gisements ont repris plus tôt que prévu.',
      ],
    ],
  },
  welt: {
    name: 'Weltbote',
    articles: [
      [
        28,
        'Deutschland beschleunigt den Netzausbau',
        'Der Bundestag stimmt nächste Woche über kürzere Verfahren ab, damit mehr Energie in den Süden gelangt.',
      ],
      [
        110,
        'Getreidegespräche beginnen in Rom',
        'Nach zwei schwachen Ernten geht es um eine gemeinsame Reserve.',
        [41.88, 12.49],
      ],
      [
        240,
        'Französische Regierung plant größere grüne Anleihe',
        'Das Schatzamt hat Investoren zu einer Laufzeit von zwanzig Jahren befragt.',
      ],
      [
        400,
        'Norwegen erhöht die Prognose für Gasexporte',
        'Zwei Felder sind früher als geplant wieder in Betrieb.',
      ],
    ],
  },
};
