import type { brief as english } from '../en/brief';

export const brief: typeof english = {
  title: {
    morning: 'Brief du matin',
    evening: 'Brief du soir',
  },
  section: {
    day: 'Journée',
    world: 'Monde',
    relations: 'Relations',
    holding: 'En suspens',
    dayDone: 'Bilan du jour',
  },
  ready: {
    morning: 'Votre Brief du matin est prêt',
    evening: 'Votre Brief du soir est prêt',
  },
  unavailable: 'Brief indisponible, réessayez',
  firstArrives: 'Votre premier brief arrive à {{time}}.',
  briefMeNow: 'Faire le point',
  preparing: 'Préparation de votre brief…',
  recording: 'La voix s’enregistre. Vous pouvez déjà lire.',
  audioGone: 'L’audio des anciens briefs n’est pas conservé.',
  saved: 'disponible hors ligne',
  offlineSaved: 'Ce brief est enregistré : vous pouvez l’écouter.',
  offlineUnsaved: 'Vous pouvez lire ce brief. Connectez-vous pour l’écouter.',
  minutes: '{{minutes}} min',
  tally: {
    meetings_one: '{{count}} réunion',
    meetings_other: '{{count}} réunions',
    promisesDue_one: '{{count}} échéance',
    promisesDue_other: '{{count}} échéances',
    stories_one: '{{count}} actualité',
    stories_other: '{{count}} actualités',
  },
  list: {
    title: 'Briefs',
    open: 'Tous les briefs',
    empty: 'Pas encore de brief',
  },
  player: {
    play: 'Écouter',
    pause: 'Pause',
    stop: 'Arrêter l’écoute',
    open: 'Ouvrir le lecteur',
    previous: 'Section précédente',
    next: 'Section suivante',
    replay: 'Réécouter : {{section}}',
    speed: 'Vitesse {{speed}}',
    position: 'Position dans le brief',
    ask: 'Poser une question à ce sujet',
    mini: 'En cours d’écoute',
    readOn: 'Lire la suite',
  },
  action: {
    snooze: 'Reporter',
    chase: 'Relancer',
    track: 'Suivre',
    review: 'Relire le brouillon',
    followUp: 'Préparer un suivi',
    reply: 'Préparer une réponse',
    cueCard: 'Fiche',
    debrief: 'Débrief',
    open: 'Ouvrir',
    openStory: 'Voir l’article',
    openScenario: 'Voir le scénario',
    check: 'Vérifier la connexion',
    done: 'Fait',
    openContact: 'Voir le contact',
  },
  outcome: {
    done: 'Fait',
    cancelled: 'Annulé',
    snoozed: 'Reporté',
    chased: 'Relancé',
    sent: 'Envoyé',
    rejected: 'Refusé',
    handled: 'Traité',
    tracked: 'Suivi',
    dismissed: 'Ignoré',
    inTouch: 'Contact repris',
    debriefed: 'Débrief fait',
    synced: 'De nouveau synchronisé',
    removed: 'Supprimé',
  },
  voice: {
    title: 'Voix',
    hint: 'La nouvelle voix vous lira votre prochain brief.',
  },
  errors: {
    speech: 'La voix est indisponible pour le moment. Vous pouvez toujours lire le brief.',
    playback: 'Impossible de lire l’audio. Vérifiez votre connexion et réessayez.',
    dailyCap:
      'Vous avez demandé {{most}} briefs aujourd’hui, c’est le maximum. Vos briefs programmés arrivent toujours.',
  },
  when: {
    today: 'aujourd’hui',
    todayAt: 'aujourd’hui à {{time}}',
    yesterday: 'hier',
    tomorrow: 'demain',
    weekday: '{{weekday}}',
    daysAgo: 'il y a {{days}} jours',
    inDays: 'dans {{days}} jours',
  },
  say: {
    untitled: 'Sans titre',
    aContact: 'un de vos contacts',
    pair: '{{first}} et {{second}}',
    others_one: 'une autre personne',
    others_other: '{{count}} autres personnes',
    hello: {
      morning: 'Bonjour',
      afternoon: 'Bonjour',
      evening: 'Bonsoir',
    },
    first: {
      a: 'Commençons par l’essentiel.',
      b: 'Voici ce qui compte le plus.',
      c: 'D’abord, ce qui ne peut pas attendre.',
    },
    calm: {
      a: 'Je ne vois rien d’urgent aujourd’hui.',
      b: 'La journée s’annonce calme.',
    },
    calmEvening: {
      a: 'Je ne vois rien qui presse ce soir.',
      b: 'À ce que je vois, vous pouvez souffler.',
    },
    meeting: {
      with: {
        a: 'À {{time}}, vous retrouvez {{names}} pour « {{title}} ».',
        b: 'Vous voyez {{names}} à {{time}}, pour « {{title}} ».',
      },
      plain: {
        a: 'À {{time}}, vous avez « {{title}} ».',
        b: '« {{title}} » commence à {{time}}.',
      },
      clash: 'Attention, cela empiète sur « {{title}} », à {{time}}.',
      clashWith: 'Attention, cela empiète sur « {{title}} », à {{time}}, avec {{names}}.',
      alsoClashes: 'Là aussi, deux réunions se chevauchent.',
      restClash_one: 'Attention, il y a là un conflit d’horaire.',
      restClash_other: 'Attention, {{count}} d’entre elles sont en conflit d’horaire.',
      quiet:
        'Vous n’avez pas échangé avec {{name}} depuis {{days}} jours : c’est l’occasion de renouer.',
      total: 'En tout, {{total}} réunions vous attendent, et la dernière commence à {{time}}.',
      only: 'Vous n’avez que cette réunion devant vous aujourd’hui.',
      none: {
        a: 'Aucune réunion ne vous attend aujourd’hui.',
        b: 'Vous n’avez pas de réunion en vue aujourd’hui.',
      },
      allDay: '« {{title}} » est à votre agenda pour toute la journée.',
      allDayTotal: 'En tout, {{total}} événements durent toute la journée.',
      selection: 'Voici celles qui méritent votre attention.',
      rest_one: 'Une autre réunion figure dans votre agenda.',
      rest_other: 'Les {{count}} autres réunions sont dans votre agenda.',
    },
    promise: {
      to: {
        a: '{{name}} attend toujours ceci de vous : {{text}}.',
        b: '{{name}} compte sur vous pour ceci : {{text}}.',
        c: 'Votre engagement envers {{name}} reste à tenir : {{text}}.',
      },
      own: {
        a: 'Ceci est toujours sur votre liste : {{text}}.',
        b: 'N’oubliez pas ceci : {{text}}.',
      },
      from: {
        a: '{{name}} vous a promis ceci : {{text}}.',
        b: '{{name}} vous doit encore ceci : {{text}}.',
      },
      fromSomeone: 'Vous attendez toujours ceci : {{text}}.',
      wasDue: {
        a: 'L’échéance était {{when}}.',
        b: 'Le délai a expiré {{when}}.',
      },
      isDue: 'C’est pour {{when}}.',
      overdueTotal: 'Au total, {{total}} de vos engagements sont en retard.',
      todayTotal: 'Vous avez {{total}} engagements à tenir aujourd’hui.',
      tomorrowTotal: 'Vous avez {{total}} engagements à tenir demain.',
      owedTotal: 'À ce jour, {{total}} engagements pris envers vous sont arrivés à échéance.',
      openTotal_one: 'Je garde un œil sur un engagement en cours.',
      openTotal_other: 'Je garde un œil sur {{count}} engagements en cours.',
    },
    world: {
      intro: {
        a: 'Passons à l’actualité.',
        b: 'Du côté de l’actualité.',
      },
      story: {
        a: '{{source}} rapporte : {{story}}',
        b: 'Selon {{source}} : {{story}}',
      },
      sameSource: {
        a: 'Par ailleurs : {{story}}',
        b: 'De la même source : {{story}}',
        c: 'Autre sujet : {{story}}',
      },
      severalSources: '{{sources}} sources rapportent : {{story}}',
      more_one: 'Un autre sujet vous attend dans Atlas.',
      more_other: '{{count}} autres sujets vous attendent dans Atlas.',
      manyMore: 'Bien d’autres sujets vous attendent dans Atlas.',
      none: {
        a: 'Rien de nouveau dans vos flux.',
        b: 'Vos flux sont restés calmes.',
      },
      noFeeds:
        'Je ne surveille aucune actualité pour vous. Choisissez un flux dans Cartographer, et je m’en charge.',
    },
    evidence: {
      found_one: 'Un nouvel indice concerne votre scénario « {{premise}} ».',
      found_other: '{{count}} nouveaux indices concernent votre scénario « {{premise}} ».',
      headline: 'Le plus récent : {{story}}',
      total: 'En tout, {{total}} de vos scénarios ont de nouveaux indices.',
    },
    relations: {
      intro: {
        a: 'Passons à vos relations.',
        b: 'Venons-en à vos contacts.',
      },
      quiet: {
        a: 'Votre dernier échange avec {{name}} remonte à {{days}} jours.',
        b: 'Avec {{name}}, c’est le silence depuis {{days}} jours.',
        c: 'Après {{days}} jours, {{name}} apprécierait sans doute un mot de votre part.',
      },
      quietTotal: 'Vous êtes sans nouvelles de {{total}} contacts en tout.',
      personInNews: '{{name}} apparaît dans l’actualité.',
      newsTotal: 'En tout, l’actualité concerne {{total}} de vos contacts.',
      none: {
        a: 'Vous n’avez perdu personne de vue.',
        b: 'Vous n’avez personne à recontacter.',
      },
      nobodyElse: 'Vous n’avez personne d’autre à recontacter.',
      firmInNews: {
        a: '{{company}}, où travaille {{name}}, fait l’actualité.',
        b: 'La presse du jour cite {{company}}, où travaille {{name}}.',
      },
      sharedFirmInNews_one:
        '{{company}} fait l’actualité : vous y connaissez {{name}} et une autre personne.',
      sharedFirmInNews_other:
        '{{company}} fait l’actualité : vous y connaissez {{name}} et {{count}} autres personnes.',
    },
    holding: {
      intro: {
        a: 'Enfin, voici ce qui reste en suspens.',
        b: 'Pour finir, les affaires en cours.',
      },
      none: 'Je n’ai rien en attente pour vous.',
      nothingElse: 'Je n’ai rien d’autre en attente pour vous.',
      apartFromMail: 'Les e-mails mis à part, je n’ai rien d’autre pour vous.',
    },
    mail: {
      from: {
        a: '{{name}} vous a écrit {{when}} à propos de « {{subject}} » et attend votre réponse.',
        b: '{{name}} attend toujours votre retour sur « {{subject}} ».',
      },
      unnamed: 'Un message sur « {{subject}} » est arrivé {{when}} et attend votre réponse.',
      total: 'Dans votre boîte, {{total}} messages attendent une réponse.',
    },
    draft: {
      reply: 'J’ai préparé votre réponse à {{name}} sur « {{subject}} ».',
      chase: 'Une relance pour {{name}} sur « {{subject}} » attend votre relecture.',
      followup: 'Un mot pour {{name}} n’attend plus que votre accord.',
      unnamed: 'Un brouillon sur « {{subject}} » attend votre relecture.',
      failed: 'Votre message sur « {{subject}} » n’a pas pu être envoyé.',
      total: 'Vous avez {{total}} brouillons à valider.',
    },
    suggestion: {
      owe: 'J’ai repéré dans vos e-mails une promesse de votre part, à suivre si vous le souhaitez : {{text}}.',
      owed: 'On vous a promis ceci par e-mail, et je peux en assurer le suivi : {{text}}.',
      total: 'Vous trouverez {{total}} suggestions dans Keeper.',
    },
    gap: {
      email: {
        stale:
          'Vos e-mails ont été synchronisés pour la dernière fois {{when}} : il se peut que quelque chose m’échappe.',
        never: 'Vos e-mails ne sont pas encore synchronisés : je ne sais pas ce qui vous attend.',
        absent: 'Aucune messagerie n’est connectée, je ne vois donc pas vos e-mails.',
      },
      calendar: {
        stale:
          'Votre agenda a été synchronisé pour la dernière fois {{when}} : vos réunions ont pu changer.',
        never: 'Votre agenda n’est pas encore synchronisé : des réunions peuvent m’échapper.',
        absent: 'Je ne vois pas de réunion à venir, mais aucun agenda n’est connecté.',
      },
      reconnect: 'Il faut reconnecter le compte.',
      feed_one: 'Je n’ai pas pu actualiser le flux {{title}} : des nouvelles ont pu m’échapper.',
      feed_other:
        'Je n’ai pas pu actualiser {{count}} de vos flux : des nouvelles ont pu m’échapper.',
    },
    done: {
      owe: {
        a: 'Vous avez bouclé ceci aujourd’hui : {{text}}.',
        b: 'Voilà qui est rayé de votre liste : {{text}}.',
      },
      owed: 'On a tenu une promesse envers vous : {{text}}.',
      total: 'En tout, {{total}} engagements ont été tenus aujourd’hui.',
      meetings_one: 'Vous avez eu une réunion aujourd’hui.',
      meetings_other: 'Vous avez eu {{count}} réunions aujourd’hui.',
      sent_one: 'Un message est parti avec votre accord.',
      sent_other: '{{count}} messages sont partis avec votre accord.',
    },
    slipped: {
      to: {
        a: 'Votre promesse à {{name}} était pour aujourd’hui et reste à tenir : {{text}}.',
        b: '{{name}} attendait ceci aujourd’hui : {{text}}.',
      },
      own: 'Ceci était pour aujourd’hui et reste à faire : {{text}}.',
      total: 'En tout, {{total}} engagements du jour restent à tenir.',
    },
    debrief: {
      wanted: {
        a: '« {{title}} » attend encore son débrief.',
        b: 'Dites-moi comment s’est passée la réunion « {{title}} », tant que c’est frais.',
        c: 'Je n’ai pas encore de notes sur « {{title}} ».',
      },
      total: 'En tout, {{total}} réunions attendent leur débrief.',
    },
    tomorrow: {
      starts: 'Demain, vous commencez à {{time}} par « {{title}} ».',
      startsWith: 'Demain, vous commencez à {{time}} avec {{names}}, pour « {{title}} ».',
      total: 'Vous avez {{total}} réunions demain.',
      none: 'Vous n’avez aucune réunion demain.',
    },
    goodbye: {
      day: {
        a: 'C’est tout. Bonne journée.',
        b: 'Voilà pour ce brief. Je veille au reste.',
      },
      night: {
        a: 'C’est tout pour aujourd’hui. Bonne soirée.',
        b: 'Nous avons fait le tour. Passez une bonne soirée.',
      },
    },
    task: {
      to: {
        a: 'Vous avez promis à {{name}} {{task}}.',
        b: '{{name}} compte sur votre promesse {{task}}.',
        c: '{{name}} attend toujours : vous lui aviez promis {{task}}.',
      },
      own: {
        a: 'N’oubliez pas {{task}}.',
        b: 'Vous aviez prévu {{task}}.',
      },
      from: {
        a: '{{name}} vous a promis {{task}}.',
        b: '{{name}} avait accepté {{task}}.',
      },
      fromSomeone: 'On vous a promis {{task}}.',
      slipped: {
        a: 'Vous aviez promis à {{name}} {{task}} aujourd’hui, et ce n’est pas encore fait.',
        b: '{{name}} comptait sur votre promesse {{task}} aujourd’hui.',
      },
      slippedOwn: 'Vous aviez prévu {{task}} aujourd’hui.',
    },
  },
  preparingDetail: 'Lecture de vos flux, de votre agenda et de vos engagements.',
};
