import type { tour as english } from '../en/tour';

export const tour: typeof english = {
  skip: 'Überspringen',
  next: 'Weiter',
  start: 'Los geht’s',
  progress: 'Karte {{page}} von {{pages}}',
  atlas: {
    label: 'Atlas',
    title: 'Ihre Welt auf einer Karte',
    text: 'Wählen Sie Quellen und Stichwörter, die Ihnen wichtig sind. Atlas zeigt, wo etwas geschieht.',
  },
  brief: {
    label: 'Briefing',
    title: 'Hören Sie Ihren Tag',
    text: 'Morgens und abends liest Dayward Ihnen das Wichtigste vor: Ihren Tag, die Welt, Ihre Kontakte und alles Offene.',
  },
  pillars: {
    label: 'Drei Säulen',
    title: 'Ein Stab zu dritt',
    text: 'Keeper verfolgt Zusagen. Arbiter pflegt Kontakte. Cartographer beobachtet Nachrichten und spielt Szenarien durch. Jeder hat seinen Chat.',
  },
  tools: {
    label: 'Werkzeuge',
    title: 'Immer gut vorbereitet',
    text: 'Sehen Sie, welche E-Mails warten, lesen Sie vor dem Termin die Gesprächskarte, bereiten Sie ihn nach und finden Sie alles mit einer Suche wieder.',
  },
  widgets: {
    label: 'Widgets',
    title: 'Auf einen Blick',
    text: 'Legen Sie Briefings, wartende E-Mails und Entwürfe auf den Startbildschirm. Halten Sie ihn dazu gedrückt.',
  },
  notifications: {
    label: 'Mitteilungen',
    title: 'Nur wenn es zählt',
    text: 'Eine überfällige Zusage, ein stiller Kontakt, eine wichtige Schlagzeile. Jede Art hat ihren Schalter, und nachts bleibt es still.',
  },
  privacy: {
    label: 'Datenschutz',
    title: 'Nichts geht ohne Sie hinaus',
    text: 'Jeder Entwurf wartet auf Ihre Freigabe. Sie können die App sperren, ihr Wissen korrigieren und alles exportieren oder löschen.',
  },
};
