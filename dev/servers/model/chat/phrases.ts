import { speakerOf, type Phrases } from './speaker';

const phrases = {
  list_commitments: ['Here is what is open:', 'Voici ce qui est en cours :', 'Das ist noch offen:'],
  list_overdue: ['Here is what is overdue:', 'Voici ce qui est en retard :', 'Das ist überfällig:'],
  list_drafts: [
    'Waiting for your approval:',
    'En attente de votre accord :',
    'Das wartet auf Ihre Freigabe:',
  ],
  list_mail: ['Your latest mail:', 'Vos derniers e-mails :', 'Ihre neuesten E-Mails:'],
  list_waiting: [
    'Waiting for your answer:',
    'En attente de votre réponse :',
    'Das wartet auf Ihre Antwort:',
  ],
  list_meetings: ['On your calendar:', 'À votre agenda :', 'In Ihrem Kalender:'],
  list_quiet_contacts: [
    'It has gone quiet with:',
    'Sans nouvelles de :',
    'Still geworden ist es um:',
  ],
  list_feeds: ['You follow:', 'Vous suivez :', 'Sie verfolgen:'],
  list_scenarios: ['Your scenarios:', 'Vos scénarios :', 'Ihre Szenarien:'],
  list_news: ['From your feeds:', 'Dans vos flux :', 'Aus Ihren Feeds:'],
  search_memory: ['Here is what I found:', "Voici ce que j'ai trouvé :", 'Das habe ich gefunden:'],

  no_list_commitments: ['Nothing is open.', "Rien n'est en cours.", 'Es ist nichts offen.'],
  no_list_overdue: ['Nothing is overdue.', "Rien n'est en retard.", 'Nichts ist überfällig.'],
  no_list_drafts: ['No draft is waiting.', 'Aucun brouillon en attente.', 'Kein Entwurf wartet.'],
  no_list_mail: ['I see no mail.', 'Je ne vois aucun e-mail.', 'Ich sehe keine E-Mails.'],
  no_list_waiting: [
    'I see no mail waiting on you.',
    'Je ne vois aucun e-mail en attente.',
    'Ich sehe keine E-Mail, die auf Sie wartet.',
  ],
  no_list_meetings: [
    'I see no meetings then.',
    'Je ne vois aucune réunion.',
    'Da sehe ich keine Termine.',
  ],
  no_list_quiet_contacts: [
    'Nobody has gone quiet.',
    "Vous n'avez perdu personne de vue.",
    'Um niemanden ist es still geworden.',
  ],
  no_list_feeds: [
    'You follow no feeds yet.',
    'Vous ne suivez aucun flux.',
    'Sie haben noch keine Feeds.',
  ],
  no_list_scenarios: [
    'You have no scenarios yet.',
    "Vous n'avez pas encore de scénario.",
    'Sie haben noch keine Szenarien.',
  ],
  no_list_news: [
    'I found nothing in your feeds.',
    "Je n'ai rien trouvé dans vos flux.",
    'In Ihren Feeds habe ich nichts gefunden.',
  ],
  no_search_memory: [
    'I found nothing on that in your records.',
    "Je n'ai rien trouvé à ce sujet dans vos données.",
    'Dazu habe ich in Ihren Daten nichts gefunden.',
  ],

  more: ['And % more.', 'Et % de plus.', 'Dazu noch %.'],
  youOwe: ['you owe this', 'à faire par vous', 'Ihre Zusage'],
  youOwePerson: ['you owe this to %', 'vous le devez à %', 'Ihre Zusage an %'],
  owed: ['owed to you', 'on vous le doit', 'Ihnen zugesagt'],
  owedPerson: ['% owes you this', '% vous le doit', 'zugesagt von %'],
  due: ['due %', 'pour le %', 'fällig am %'],
  overdue: ['overdue since %', 'en retard depuis le %', 'überfällig seit dem %'],
  to: ['draft to %', 'brouillon pour %', 'Entwurf an %'],
  from: ['mail from %', 'e-mail de %', 'E-Mail von %'],
  sent: ['your mail', 'votre e-mail', 'Ihre E-Mail'],
  with: ['with %', 'avec %', 'mit %'],
  lastContact: [
    'last contact % days ago',
    'dernier échange il y a % jours',
    'letzter Kontakt vor % Tagen',
  ],
  recentContact: ['in touch since yesterday', 'échange depuis hier', 'Kontakt seit gestern'],
  noContact: ['no contact yet', 'aucun échange', 'noch kein Kontakt'],
  rhythm: ['usually every % days', "d'ordinaire tous les % jours", 'sonst alle % Tage'],
  paused: ['paused', 'en pause', 'pausiert'],
  failing: ['not syncing', 'en erreur', 'gestört'],
  likeliest: ['likeliest: %', 'le plus probable : %', 'am wahrscheinlichsten: %'],
  seen: ['seen in your feeds: %', 'vu dans vos flux : %', 'in Ihren Feeds: %'],

  fileBegins: ['“%” begins:', '« % » commence ainsi :', '„%“ beginnt so:'],
  fileSays: ['“%” says:', '« % » indique :', 'In „%“ steht:'],
  image: [
    'I have “%”, but as a stand-in for a real model I cannot see what it shows.',
    "J'ai bien reçu « % », mais je ne fais que remplacer un vrai modèle et ne vois pas son contenu.",
    'Ich habe „%“ erhalten, kann als Ersatz für ein echtes Modell aber nicht sehen, was es zeigt.',
  ],
  offer: [
    'I can do that. Confirm it below.',
    "Je peux m'en charger. Confirmez ci-dessous.",
    'Das kann ich übernehmen. Bestätigen Sie es unten.',
  ],
  offerDraft: [
    'I can draft that. Nothing is sent until you approve it.',
    'Je peux le rédiger. Rien ne part sans votre accord.',
    'Das kann ich entwerfen. Ohne Ihre Freigabe wird nichts gesendet.',
  ],
  offerScenario: [
    'I can work out three ways this could go, from your recent news.',
    "Je peux en tirer trois issues possibles, d'après votre actualité récente.",
    'Ich kann anhand Ihrer jüngsten Meldungen drei mögliche Ausgänge durchspielen.',
  ],
  nextStep: [
    'Below is a next step, if you want it.',
    'Voici une suite possible, si vous le souhaitez.',
    'Unten steht ein möglicher nächster Schritt.',
  ],
  welcome: ['You are welcome.', 'Je vous en prie.', 'Gern geschehen.'],
  noted: ['I will keep that in mind.', 'Je le retiens.', 'Das merke ich mir.'],
  whatIf: [
    'What if this goes further: %?',
    'Et si cela allait plus loin : % ?',
    'Was, wenn das weitergeht: %?',
  ],
  costs: ['Costs', 'Coûts', 'Kosten'],
  policy: ['Policy', 'Politique', 'Politik'],

  pillars: [
    'Keeper knows your promises, drafts and mail, Arbiter your contacts, and Cartographer your news.',
    'Keeper connaît vos engagements, vos brouillons et vos e-mails, Arbiter vos contacts, et Cartographer votre actualité.',
    'Keeper kennt Ihre Zusagen, Entwürfe und E-Mails, Arbiter Ihre Kontakte und Cartographer Ihre Meldungen.',
  ],
  try: ['Here you can also say:', 'Ici, vous pouvez aussi dire :', 'Hier können Sie auch sagen:'],
  'try.createCommitment': [
    'I will send the offer on Friday',
    'Je vais envoyer l’offre vendredi',
    'Ich werde das Angebot am Freitag schicken',
  ],
  'try.completeCommitment': ['Mark … as done', 'Marquez … comme fait', '… ist erledigt'],
  'try.draftMail': ['Write to …', 'Écrivez à …', 'Schreiben Sie an …'],
  'try.logContact': ['I spoke to …', 'J’ai parlé à …', 'Ich habe mit … gesprochen'],
  'try.addFeed': ['Follow energy', 'Suivez l’énergie', 'Beobachten Sie Energie'],
  'try.runScenario': ['What if …?', 'Et si … ?', 'Was, wenn …?'],
  'try.saveMemo': ['Note: …', 'Note : …', 'Notiz: …'],
} satisfies Phrases;

export type Phrase = keyof typeof phrases;
export const say = speakerOf(phrases);
