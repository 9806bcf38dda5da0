import type { brief as english } from '../en/brief';

export const brief: typeof english = {
  title: {
    morning: 'Morgenbriefing',
    evening: 'Abendbriefing',
  },
  section: {
    day: 'Tag',
    world: 'Welt',
    relations: 'Beziehungen',
    holding: 'Offenes',
    dayDone: 'Tagesbilanz',
  },
  ready: {
    morning: 'Ihr Morgenbriefing ist fertig',
    evening: 'Ihr Abendbriefing ist fertig',
  },
  unavailable: 'Briefing nicht verfügbar, erneut versuchen',
  firstArrives: 'Ihr erstes Briefing kommt um {{time}}.',
  briefMeNow: 'Jetzt briefen',
  preparing: 'Ihr Briefing wird vorbereitet…',
  recording: 'Die Aufnahme läuft. Sie können schon lesen.',
  audioGone: 'Die Aufnahme älterer Briefings wird nicht aufbewahrt.',
  saved: 'offline verfügbar',
  offlineSaved: 'Dieses Briefing ist gespeichert und lässt sich abspielen.',
  offlineUnsaved: 'Sie können dieses Briefing lesen. Zum Anhören müssen Sie online sein.',
  minutes: '{{minutes}} Min.',
  tally: {
    meetings_one: '{{count}} Termin',
    meetings_other: '{{count}} Termine',
    promisesDue_one: '{{count}} Zusage fällig',
    promisesDue_other: '{{count}} Zusagen fällig',
    stories_one: '{{count}} Meldung',
    stories_other: '{{count}} Meldungen',
  },
  list: {
    title: 'Briefings',
    open: 'Alle Briefings',
    empty: 'Noch kein Briefing',
  },
  player: {
    play: 'Abspielen',
    pause: 'Pause',
    stop: 'Wiedergabe beenden',
    open: 'Player öffnen',
    previous: 'Vorheriger Abschnitt',
    next: 'Nächster Abschnitt',
    replay: '{{section}} noch einmal hören',
    speed: 'Tempo {{speed}}',
    position: 'Position im Briefing',
    ask: 'Dazu nachfragen',
    mini: 'Aktuelle Wiedergabe',
    readOn: 'Weiterlesen',
  },
  action: {
    snooze: 'Später',
    chase: 'Nachhaken',
    track: 'Verfolgen',
    review: 'Entwurf prüfen',
    followUp: 'Nachfassen',
    reply: 'Antwort entwerfen',
    cueCard: 'Gesprächskarte',
    debrief: 'Nachbereiten',
    open: 'Öffnen',
    openStory: 'Meldung öffnen',
    openScenario: 'Szenario öffnen',
    check: 'Verbindung prüfen',
    done: 'Erledigt',
    openContact: 'Kontakt öffnen',
  },
  outcome: {
    done: 'Erledigt',
    cancelled: 'Hinfällig',
    snoozed: 'Zurückgestellt',
    chased: 'Nachgehakt',
    sent: 'Gesendet',
    rejected: 'Abgelehnt',
    handled: 'Bearbeitet',
    tracked: 'Wird verfolgt',
    dismissed: 'Verworfen',
    inTouch: 'Wieder in Kontakt',
    debriefed: 'Nachbereitet',
    synced: 'Wieder synchronisiert',
    removed: 'Entfernt',
  },
  voice: {
    title: 'Stimme',
    hint: 'Eine neue Stimme hören Sie ab dem nächsten Briefing.',
  },
  errors: {
    speech: 'Die Stimme ist gerade nicht verfügbar. Sie können das Briefing trotzdem lesen.',
    playback:
      'Die Aufnahme lässt sich nicht abspielen. Prüfen Sie Ihre Verbindung und versuchen Sie es erneut.',
    dailyCap:
      'Sie haben heute {{most}} Briefings angefordert, mehr sind nicht möglich. Ihre geplanten Briefings kommen weiterhin.',
  },
  when: {
    today: 'heute',
    todayAt: 'heute um {{time}}',
    yesterday: 'gestern',
    tomorrow: 'morgen',
    weekday: 'am {{weekday}}',
    daysAgo: 'vor {{days}} Tagen',
    inDays: 'in {{days}} Tagen',
  },
  say: {
    untitled: 'Ohne Titel',
    aContact: 'jemand aus Ihren Kontakten',
    pair: '{{first}} und {{second}}',
    others_one: 'eine weitere Person',
    others_other: '{{count}} weitere Personen',
    hello: {
      morning: 'Guten Morgen',
      afternoon: 'Guten Tag',
      evening: 'Guten Abend',
    },
    first: {
      a: 'Das Wichtigste zuerst.',
      b: 'Eines vorweg.',
      c: 'Beginnen wir mit dem, was nicht warten kann.',
    },
    calm: {
      a: 'Ich sehe heute nichts Dringendes.',
      b: 'Es sieht nach einem ruhigen Tag aus.',
    },
    calmEvening: {
      a: 'Ich sehe nichts, was heute Abend noch drängt.',
      b: 'Soweit ich sehe, können Sie Feierabend machen.',
    },
    meeting: {
      with: {
        a: 'Um {{time}} treffen Sie {{names}} zum Termin „{{title}}“.',
        b: '{{names}} sehen Sie um {{time}}, beim Termin „{{title}}“.',
      },
      plain: {
        a: 'Um {{time}} steht „{{title}}“ im Kalender.',
        b: '„{{title}}“ beginnt um {{time}}.',
      },
      clash: 'Das überschneidet sich mit „{{title}}“ um {{time}}.',
      clashWith: 'Das überschneidet sich mit „{{title}}“ um {{time}}, wo Sie {{names}} treffen.',
      alsoClashes: 'Auch da sind Sie doppelt verplant.',
      restClash_one: 'Achtung, dort gibt es eine Überschneidung.',
      restClash_other: 'Achtung, bei {{count}} davon gibt es Überschneidungen.',
      quiet:
        'Mit {{name}} hatten Sie seit {{days}} Tagen keinen Kontakt: eine gute Gelegenheit, wieder anzuknüpfen.',
      total: 'Insgesamt haben Sie {{total}} Termine vor sich, der letzte beginnt um {{time}}.',
      only: 'Heute steht nur dieser eine Termin an.',
      none: {
        a: 'Termine haben Sie heute keine vor sich.',
        b: 'Es stehen keine Termine an.',
      },
      allDay: '„{{title}}“ steht ganztägig im Kalender.',
      allDayTotal: 'Insgesamt gibt es {{total}} ganztägige Einträge.',
      selection: 'Auf diese sollten Sie sich einstellen.',
      rest_one: 'Einen weiteren Termin finden Sie im Kalender.',
      rest_other: 'Die übrigen {{count}} Termine finden Sie im Kalender.',
    },
    promise: {
      to: {
        a: '{{name}} wartet noch auf etwas von Ihnen: {{text}}.',
        b: '{{name}} zählt auf Ihre Zusage: {{text}}.',
        c: 'Ihre Zusage an {{name}} ist noch offen: {{text}}.',
      },
      own: {
        a: 'Das steht noch auf Ihrer Liste: {{text}}.',
        b: 'Denken Sie bitte daran: {{text}}.',
      },
      from: {
        a: 'Von {{name}} steht noch etwas aus: {{text}}.',
        b: '{{name}} hat Ihnen Folgendes zugesagt: {{text}}.',
      },
      fromSomeone: 'Darauf warten Sie noch: {{text}}.',
      wasDue: {
        a: 'Das war {{when}} fällig.',
        b: 'Die Frist ist {{when}} abgelaufen.',
      },
      isDue: 'Das ist {{when}} fällig.',
      overdueTotal: 'Alles in allem sind {{total}} Ihrer Zusagen überfällig.',
      todayTotal: 'Heute sind {{total}} Zusagen fällig.',
      tomorrowTotal: 'Morgen werden {{total}} Zusagen fällig.',
      owedTotal: 'Inzwischen sind {{total}} Zusagen an Sie fällig.',
      openTotal_one: 'Ich behalte eine offene Zusage für Sie im Blick.',
      openTotal_other: 'Ich behalte {{count}} offene Zusagen für Sie im Blick.',
    },
    world: {
      intro: {
        a: 'Nun zu den Nachrichten.',
        b: 'Ein Blick in die Welt.',
      },
      story: {
        a: '{{source}} meldet: {{story}}',
        b: '{{source}} berichtet: {{story}}',
      },
      sameSource: {
        a: 'Außerdem: {{story}}',
        b: 'Aus derselben Quelle: {{story}}',
        c: 'Eine weitere Meldung: {{story}}',
      },
      severalSources: '{{sources}} Quellen berichten: {{story}}',
      more_one: 'Eine weitere Meldung finden Sie im Atlas.',
      more_other: '{{count}} weitere Meldungen finden Sie im Atlas.',
      manyMore: 'Viele weitere Meldungen finden Sie im Atlas.',
      none: {
        a: 'In Ihren Feeds gibt es nichts Neues.',
        b: 'In Ihren Feeds ist es ruhig geblieben.',
      },
      noFeeds:
        'Ich verfolge zurzeit keine Nachrichten für Sie. Wählen Sie in Cartographer einen Feed, dann übernehme ich das.',
    },
    evidence: {
      found_one: 'Es gibt einen neuen Hinweis zu Ihrem Szenario „{{premise}}“.',
      found_other: 'Es gibt {{count}} neue Hinweise zu Ihrem Szenario „{{premise}}“.',
      headline: 'Zuletzt hieß es: {{story}}',
      total: 'Insgesamt gibt es zu {{total}} Ihrer Szenarien neue Hinweise.',
    },
    relations: {
      intro: {
        a: 'Nun zu Ihren Kontakten.',
        b: 'Weiter mit Ihren Kontakten.',
      },
      quiet: {
        a: 'Mit {{name}} hatten Sie zuletzt vor {{days}} Tagen Kontakt.',
        b: 'Von {{name}} haben Sie seit {{days}} Tagen nichts gehört.',
        c: '{{name}} würde sich nach {{days}} Tagen sicher über ein Lebenszeichen freuen.',
      },
      quietTotal: 'Ich zähle {{total}} Kontakte, um die es still geworden ist.',
      personInNews: '{{name}} wird in den Nachrichten erwähnt.',
      newsTotal: 'Insgesamt betreffen die Nachrichten {{total}} Ihrer Kontakte.',
      none: {
        a: 'Um keinen Ihrer Kontakte ist es still geworden.',
        b: 'Sie müssen sich bei niemandem melden.',
      },
      nobodyElse: 'Sonst müssen Sie sich bei niemandem melden.',
      firmInNews: {
        a: '{{company}}, wo {{name}} arbeitet, ist in den Nachrichten.',
        b: 'Die heutigen Meldungen erwähnen {{company}}, wo {{name}} arbeitet.',
      },
      sharedFirmInNews_one:
        '{{company}} ist in den Nachrichten. Dort kennen Sie {{name}} und eine weitere Person.',
      sharedFirmInNews_other:
        '{{company}} ist in den Nachrichten. Dort kennen Sie {{name}} und {{count}} weitere Personen.',
    },
    holding: {
      intro: {
        a: 'Zum Schluss das, was noch offen ist.',
        b: 'Und zuletzt die offenen Punkte.',
      },
      none: 'Bei mir ist nichts offen.',
      nothingElse: 'Sonst ist bei mir nichts offen.',
      apartFromMail: 'Von den E-Mails abgesehen habe ich nichts weiter für Sie.',
    },
    mail: {
      from: {
        a: '{{name}} hat {{when}} wegen „{{subject}}“ geschrieben und wartet auf Ihre Antwort.',
        b: '{{name}} braucht noch Ihre Antwort zu „{{subject}}“.',
      },
      unnamed: 'Eine Nachricht zu „{{subject}}“ kam {{when}} und wartet auf Ihre Antwort.',
      total: 'In Ihrem Postfach warten {{total}} Nachrichten auf Antwort.',
    },
    draft: {
      reply: 'Ich habe Ihre Antwort an {{name}} zu „{{subject}}“ entworfen.',
      chase: 'Eine Erinnerung an {{name}} zu „{{subject}}“ liegt zur Prüfung bereit.',
      followup: 'Eine Nachricht an {{name}} braucht nur noch Ihre Freigabe.',
      unnamed: 'Ein Entwurf zu „{{subject}}“ liegt zur Prüfung bereit.',
      failed: 'Ihre Nachricht zu „{{subject}}“ konnte nicht gesendet werden.',
      total: 'Sie haben über {{total}} Entwürfe zu entscheiden.',
    },
    suggestion: {
      owe: 'In Ihren E-Mails habe ich eine Zusage von Ihnen entdeckt, die ich verfolgen kann: {{text}}.',
      owed: 'Das wurde Ihnen per E-Mail zugesagt, und ich kann es verfolgen: {{text}}.',
      total: 'In Keeper finden Sie {{total}} Vorschläge.',
    },
    gap: {
      email: {
        stale:
          'Ihre E-Mails wurden zuletzt {{when}} synchronisiert, mir könnte also etwas entgangen sein.',
        never:
          'Ihre E-Mails wurden noch nicht synchronisiert, ich weiß also nicht, was dort wartet.',
        absent: 'Es ist kein Postfach verbunden, Ihre E-Mails sehe ich also nicht.',
      },
      calendar: {
        stale:
          'Ihr Kalender wurde zuletzt {{when}} synchronisiert, Ihre Termine können sich also geändert haben.',
        never: 'Ihr Kalender wurde noch nicht synchronisiert, mir könnten also Termine fehlen.',
        absent: 'Ich weiß von keinen anstehenden Terminen, allerdings ist kein Kalender verbunden.',
      },
      reconnect: 'Das Konto muss neu verbunden werden.',
      feed_one:
        'Den Feed {{title}} konnte ich nicht aktualisieren, mir könnten also Meldungen fehlen.',
      feed_other:
        '{{count}} Ihrer Feeds konnte ich nicht aktualisieren, mir könnten also Meldungen fehlen.',
    },
    done: {
      owe: {
        a: 'Das haben Sie heute erledigt: {{text}}.',
        b: 'Das ist von Ihrer Liste gestrichen: {{text}}.',
      },
      owed: 'Eine Zusage an Sie wurde eingelöst: {{text}}.',
      total: 'Insgesamt wurden heute {{total}} Zusagen eingelöst.',
      meetings_one: 'Sie hatten heute einen Termin.',
      meetings_other: 'Sie hatten heute {{count}} Termine.',
      sent_one: 'Eine Nachricht ging mit Ihrer Freigabe hinaus.',
      sent_other: '{{count}} Nachrichten gingen mit Ihrer Freigabe hinaus.',
    },
    slipped: {
      to: {
        a: 'Ihre Zusage an {{name}} galt für heute und ist noch offen: {{text}}.',
        b: '{{name}} hat heute damit gerechnet: {{text}}.',
      },
      own: 'Das war für heute geplant und ist noch offen: {{text}}.',
      total: 'Insgesamt sind noch {{total}} Zusagen von heute offen.',
    },
    debrief: {
      wanted: {
        a: 'Zu „{{title}}“ fehlt noch die Nachbereitung.',
        b: 'Erzählen Sie mir, wie „{{title}}“ lief, solange es noch frisch ist.',
        c: 'Zu „{{title}}“ habe ich noch keine Notizen.',
      },
      total: 'Insgesamt sind noch {{total}} Termine nachzubereiten.',
    },
    tomorrow: {
      starts: 'Morgen geht es um {{time}} mit „{{title}}“ los.',
      startsWith: 'Morgen geht es um {{time}} los: Sie treffen {{names}} zum Termin „{{title}}“.',
      total: 'Sie haben morgen {{total}} Termine.',
      none: 'Morgen haben Sie keine Termine.',
    },
    goodbye: {
      day: {
        a: 'Das war alles. Einen guten Tag!',
        b: 'So weit Ihr Briefing. Kommen Sie gut durch den Tag.',
      },
      night: {
        a: 'Das war alles für heute. Einen schönen Abend!',
        b: 'Damit sind wir durch. Genießen Sie den Abend.',
      },
    },
    task: {
      to: {
        a: 'Sie haben {{name}} zugesagt, {{task}}.',
        b: '{{name}} verlässt sich auf Ihre Zusage, {{task}}.',
        c: 'Sie hatten {{name}} versprochen, {{task}}.',
      },
      own: {
        a: 'Denken Sie daran, {{task}}.',
        b: 'Sie hatten sich vorgenommen, {{task}}.',
      },
      from: {
        a: '{{name}} hat Ihnen zugesagt, {{task}}.',
        b: '{{name}} hatte versprochen, {{task}}.',
      },
      fromSomeone: 'Man hat Ihnen zugesagt, {{task}}.',
      slipped: {
        a: 'Sie hatten {{name}} für heute zugesagt, {{task}}. Das ist noch offen.',
        b: '{{name}} hatten Sie für heute versprochen, {{task}}. Das steht noch aus.',
      },
      slippedOwn: 'Sie hatten sich für heute vorgenommen, {{task}}.',
    },
  },
  preparingDetail: 'Ihre Feeds, Termine und Zusagen werden gelesen.',
};
