import type { help as english } from '../en/help';

export const help: typeof english = {
  atlas: {
    title: 'Atlas',
    text: 'Atlas, der erste Tab, ist eine Weltkarte der Nachrichten aus Ihren Feeds. Meldungen mit Koordinaten sind Pins auf der Karte; die übrigen stehen in der Liste, und die genannten Länder werden eingefärbt. Die Chips filtern nach Feed. Tippen Sie auf einen Pin oder eine Schlagzeile, um die Zusammenfassung zu lesen, den Link zu öffnen oder Cartographer zu fragen.',
  },
  feeds: {
    title: 'Feeds',
    text: 'Um einen Nachrichten-Feed hinzuzufügen, öffnen Sie Cartographer, tippen auf „$t(feeds.add)“ und fügen die Adresse einer Website oder eines RSS-Feeds ein, oder Sie wählen „$t(feeds.currentEvents)“. Stichwörter lassen nur passende Meldungen durch; ein Stichwort in der Schlagzeile gibt ihr hohe Priorität. Öffnen Sie einen Feed, um ihn zu bearbeiten, zu pausieren oder zu entfernen. Möglich sind 20 Feeds, mit Import und Export als OPML. Sie werden etwa alle 30 Minuten abgerufen.',
  },
  briefs: {
    title: 'Briefings',
    text: 'Das Morgenbriefing hat vier Abschnitte: Tag, Welt, Beziehungen und $t(brief.section.holding). Das Abendbriefing hat drei: $t(brief.section.dayDone), Beziehungen und $t(brief.section.holding). Beide entstehen aus Ihren Daten und werden vorgelesen. Öffnen Sie sie in Atlas, oder tippen Sie auf „$t(brief.briefMeNow)“. Die Liste enthält Ihre letzten 30 Briefings. Ist eines fehlgeschlagen, versuchen Sie es erneut.',
  },
  briefTimes: {
    title: 'Uhrzeit der Briefings',
    text: 'Um die Uhrzeit eines Briefings zu ändern, öffnen Sie im Tab $t(common.tabs.tools) die $t(settings.title) und tippen auf „$t(settings.morningTime)“ oder „$t(settings.eveningTime)“. Voreingestellt sind 07:00 und 18:00 Uhr. Liegt die neue Zeit weniger als 30 Minuten entfernt, gilt sie ab dem nächsten Tag. Auf Reisen folgen Briefings der Zeitzone Ihres Telefons, sofern Sie keine festlegen.',
  },
  player: {
    title: 'Ein Briefing anhören',
    text: 'Ziehen Sie im Player an der Wellenform oder tippen Sie auf einen Satz, um dorthin zu springen. Jeder Abschnitt lässt sich wiederholen, und das Tempo (die Geschwindigkeit) reicht von 0,75x bis 2x. Ein Satz zu einem Eintrag bietet den nächsten Schritt an, und „$t(brief.player.ask)“ öffnet den Chat dazu. Im Mini-Player läuft die Wiedergabe weiter. Die Stimme wählen Sie in den $t(settings.title).',
  },
  keeper: {
    title: 'Keeper',
    text: 'Keeper verfolgt Zusagen und Versprechen unter „$t(keeper.tabs.owe)“ und „$t(keeper.tabs.owed)“. Mit dem Plus legen Sie eine an; die Frist können Sie eintippen, etwa „Freitag“. Wischen Sie über eine Zeile oder öffnen Sie sie, um sie zu erledigen, nachzufassen oder zu löschen; geöffnet lässt sie sich auch zurückstellen. „$t(keeper.actions.chase)“ schreibt einen Entwurf, und ist eine Zusage an Sie überfällig, tut Keeper das von selbst. In Ihren E-Mails gefundene Zusagen erscheinen als Vorschläge.',
  },
  drafts: {
    title: 'Entwürfe und Freigabe',
    text: 'Ohne Ihre Freigabe wird nichts gesendet. Antworten und Erinnerungen warten in Keeper unter „$t(keeper.tabs.drafts)“. Öffnen Sie einen Entwurf, um Absender und Empfänger zu prüfen, ihn zu bearbeiten oder ihn kürzer, herzlicher oder bestimmter zu machen. Mit „$t(drafts.approve)“ senden Sie die E-Mail genau so, wie Sie sie sehen; „$t(drafts.reject.action)“ verwirft sie. Scheitert der Versand, nennt der Entwurf den Grund und bietet „$t(common.retry)“ an.',
  },
  arbiter: {
    title: 'Arbiter',
    text: 'Arbiter sortiert Ihre Kontakte nach $t(arbiter.drift). Jeder hat einen Rhythmus, zunächst 30 Tage. Der Wert bleibt 0, bis diese Frist verstrichen ist, und erreicht 1 nach der doppelten Zeit: Bei 30 Tagen ergeben 48 stille Tage 0,60. E-Mails und vergangene Termine zählen von selbst, und ein Gespräch vermerken Sie mit „$t(arbiter.weSpoke)“. „$t(arbiter.followUp)“ schreibt einen Entwurf. Sie können Personen auch hinzufügen, stummschalten und zusammenführen.',
  },
  contactImport: {
    title: 'Kontakte importieren',
    text: 'Importieren Sie Kontakte aus einer vCard- oder CSV-Datei in Arbiter, so wie ein Adressbuch sie exportiert. Zuerst sehen Sie eine Vorschau, und ein zweiter Import erzeugt keine Duplikate. Eine Datei darf 10 MB und 20.000 Kontakte haben. Mit einem E-Mail-Konto schlägt Arbiter außerdem Personen vor, denen Sie geschrieben haben.',
  },
  scenarios: {
    title: 'Szenarien',
    text: 'Öffnen Sie in Cartographer „$t(feeds.scenariosTab)“ und tippen Sie auf „$t(scenarios.new)“. Nennen Sie eine Annahme, einen Zeithorizont und ein bis acht Faktoren. Sie erhalten drei Ausgänge mit Wahrscheinlichkeit, frühen Anzeichen und Risiken. Tippen Sie neben einem Anzeichen auf „$t(scenarios.watch.start)“ und prüfen Sie die Stichwörter: Passende Meldungen aus Ihren Feeds werden als Belege angehängt und im nächsten Briefing erwähnt.',
  },
  chats: {
    title: 'Chats',
    text: 'Die drei Säulen Keeper, Arbiter und Cartographer haben je einen KI-Chat hinter der Sprechblase oben. Sie können eine Nachricht mit bis zu 4.000 Zeichen tippen, mit dem Mikrofon diktieren oder ein PDF, eine Textdatei oder ein Bild bis 10 MB anhängen. Die Chips unter einer Antwort öffnen deren Quellen. Eine vorgeschlagene Aktion geschieht erst, wenn Sie auf „$t(common.confirm)“ tippen. Jede Frage zählt zum Tageskontingent, das sich um Mitternacht erneuert.',
  },
  correspondent: {
    title: 'Correspondent',
    text: 'Correspondent im Tab $t(common.tabs.tools) sortiert Ihren Posteingang in „$t(mail.tabs.arrived)“, „$t(mail.tabs.waiting)“ und „$t(mail.tabs.handled)“. Newsletter und automatische Nachrichten warten nie auf Sie. Um eine E-Mail zu beantworten, öffnen Sie sie und tippen auf „$t(mail.draftReply)“. Antworten Sie in einer anderen App, gilt sie nach dem nächsten Abruf als erledigt.',
  },
  accounts: {
    title: 'Verbundene Konten',
    text: 'Um ein Postfach oder einen Kalender zu verbinden, öffnen Sie die $t(settings.title) und tippen auf „$t(settings.accounts)“. E-Mail läuft über IMAP und SMTP; bei bekannten Anbietern ergänzt Ihre Adresse den Rest. Gmail und iCloud verlangen ein App-Passwort. Ein Kalender braucht eine CalDAV- oder ICS-Adresse. Jedes Konto zeigt seinen Status und den letzten Abruf. Ist es abgelaufen oder meldet es einen Fehler, tippen Sie auf „$t(accounts.reconnect)“. „$t(accounts.disconnect.action)“ entfernt sein Passwort und alles Abgerufene.',
  },
  cueCards: {
    title: 'Gesprächskarten',
    text: 'Um einen Termin vorzubereiten, öffnen Sie im Tab $t(common.tabs.tools) die Gesprächskarten und wählen ihn aus. Die Karte zeigt Teilnehmende, Ihren bisherigen Austausch, offene Zusagen und offene E-Mails, jeweils mit Quelle. Die heutigen Karten werden vorbereitet und öffnen sich auch ohne Netz. Termine kommen aus Ihrem Kalender, oder Sie legen sie von Hand an.',
  },
  debrief: {
    title: 'Nachbereitung',
    text: 'Öffnen Sie nach einem Termin im Tab $t(common.tabs.tools) die Nachbereitung und diktieren oder tippen Sie Ihren Bericht. Dayward findet darin Notizen, Zusagen und Folgenachrichten; haken Sie an und bearbeiten Sie, was gespeichert werden soll. Folgenachrichten werden zu Entwürfen. Ein ohne Netz geschriebener Bericht bleibt für später erhalten.',
  },
  search: {
    title: 'Suche',
    text: 'Die Suche in Atlas und im Tab $t(common.tabs.tools) findet Wörter in Briefings, Memos, Dokumenten, Anhängen, Unterhaltungen, E-Mails, Zusagen, Kontakten, Terminen, Angaben und Szenarien. Ein Wortanfang genügt, Akzente spielen keine Rolle, und alle Wörter müssen vorkommen. Tippen Sie auf ein Ergebnis, um es zu öffnen.',
  },
  memos: {
    title: 'Memos',
    text: 'In den Memos im Tab $t(common.tabs.tools) schreiben Sie kurze Notizen als reinen Text. Sie werden beim Tippen gespeichert, auch ohne Netz. Sie können ein Memo teilen oder löschen und das rückgängig machen.',
  },
  scribe: {
    title: 'Scribe',
    text: 'Scribe im Tab $t(common.tabs.tools) enthält längere Dokumente mit Überschriften, Fett- und Kursivschrift, Listen und Links. Sie werden beim Tippen gespeichert. Unter „$t(notes.history.title)“ können Sie eine ältere Version ansehen und wiederherstellen.',
  },
  identity: {
    title: 'Profilwissen',
    text: 'Das Profilwissen im Tab $t(common.tabs.tools) listet die Fakten, die der Assistent über Sie und Ihre Kontakte annimmt, jeweils mit Quelle. Sie können eine Angabe korrigieren, als falsch markieren oder löschen. Ihre Korrektur gilt vor allem, was später abgeleitet wird.',
  },
  alerts: {
    title: 'Hinweise',
    text: 'In den $t(settings.title) schalten Sie drei Arten von Benachrichtigungen oder Mitteilungen ein und aus: für eine überfällige Zusage von Ihnen, für einen Kontakt, dessen $t(arbiter.drift) 0,5 übersteigt, und für eine Schlagzeile mit einem Ihrer Stichwörter, höchstens fünf am Tag. Die Glocke in Atlas listet alle Hinweise. Sind die Schalter vom System blockiert, erlauben Sie Mitteilungen in den Einstellungen des Telefons.',
  },
  widgets: {
    title: 'Widgets',
    text: 'So fügen Sie ein Widget hinzu: Halten Sie den Startbildschirm Ihres Telefons gedrückt, öffnen Sie die Liste der Widgets und wählen Sie Dayward. Es gibt vier: $t(widgets.MorningBrief.title), $t(widgets.EveningBrief.title), Correspondent und $t(widgets.PendingDrafts.title). Sie werden beim Synchronisieren aktualisiert. Bei aktiver Sperre zeigen sie nur Zahlen.',
  },
  lock: {
    title: 'Biometrische Sperre',
    text: 'Aktivieren Sie „$t(lock.setting)“ in den $t(settings.title). Dayward verlangt dann beim Start und nach mehr als 5 Minuten im Hintergrund Face ID, Ihren Fingerabdruck oder Ihren Code. Der Schalter bleibt inaktiv, bis auf dem Telefon ein Gesicht oder Fingerabdruck eingerichtet ist.',
  },
  settings: {
    title: 'Einstellungen',
    text: 'Die $t(settings.title) öffnen Sie mit dem Zahnrad im Tab $t(common.tabs.tools). Dort können Sie Name, Signatur, Zeitzone und Sprache (Englisch, Französisch oder Deutsch) ändern, den Rundgang wiederholen und sich abmelden. Haben Sie Ihr Passwort vergessen, können Sie sich mit einem zugesandten Link anmelden.',
  },
  offline: {
    title: 'Offline',
    text: 'Ohne Internet, etwa im Flugmodus, bleiben Ihre Einträge lesbar und bearbeitbar; Änderungen werden später synchronisiert. Chats, neue Szenarien und das Freigeben eines Entwurfs müssen warten, bis Sie online sind. Die Suche umfasst, was auf dem Telefon liegt.',
  },
  privacy: {
    title: 'Datenschutz',
    text: 'In den $t(settings.title) steht unter „$t(settings.yourData)“, was wo gespeichert ist und was das KI-Modell sieht. Dort können Sie private Domains eintragen, deren E-Mails das Modell nie erreichen, und alles als JSON sowie Ihre Kontakte als vCard exportieren. Niemand sonst sieht Ihre Daten in der App, und das Modell kann nichts senden oder verändern.',
  },
  deletion: {
    title: 'Daten löschen',
    text: 'Um Ihr Konto zu löschen, öffnen Sie die $t(settings.title), tippen auf „$t(privacy.delete.title)“ und geben zur Bestätigung DELETE ein. Damit werden alle Ihre Daten vom Server und von Ihren Geräten entfernt, und Sie werden abgemeldet. Das lässt sich nicht rückgängig machen. Ihre E-Mails und Ihr Kalender beim Anbieter bleiben unberührt.',
  },
  overview: {
    title: 'Rundgang',
    text: 'Dayward ist Ihr Stabschef. Es liest Ihnen morgens und abends ein Briefing vor. Atlas zeigt Ihre Meldungen, Keeper verfolgt Zusagen, Arbiter achtet auf Beziehungen, und Cartographer verwaltet Feeds und Szenarien. Für den Anfang genügen ein Feed und Ihr E-Mail-Konto; der Rest ergibt sich daraus.',
  },
};
