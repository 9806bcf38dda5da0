import type { help as english } from '../en/help';

export const help: typeof english = {
  atlas: {
    title: 'Atlas',
    text: 'Atlas, le premier onglet, est une carte du monde de l’actualité de vos flux. Les articles dotés de coordonnées sont des épingles ; les autres figurent dans la liste, et les pays qu’ils citent sont colorés. Les pastilles filtrent par flux. Touchez une épingle ou un titre pour lire son résumé, ouvrir son lien ou interroger Cartographer.',
  },
  feeds: {
    title: 'Flux',
    text: 'Pour ajouter un flux d’actualité, ouvrez Cartographer, touchez « $t(feeds.add) » et collez l’adresse d’un site ou d’un flux RSS, ou choisissez « $t(feeds.currentEvents) ». Les mots-clés ne gardent que les articles qui en contiennent un ; dans un titre, un mot-clé rend l’article prioritaire. Ouvrez un flux pour le modifier, le mettre en pause ou le supprimer. Vous pouvez avoir 20 flux, et les importer ou les exporter en OPML. Ils sont relevés environ toutes les 30 minutes.',
  },
  briefs: {
    title: 'Briefs',
    text: 'Le Brief du matin compte quatre sections : Journée, Monde, Relations et En suspens. Le Brief du soir en compte trois : Bilan du jour, Relations et En suspens. Tous deux sont tirés de vos données et lus à voix haute. Ouvrez-les depuis Atlas, ou touchez « $t(brief.briefMeNow) ». La liste garde vos 30 derniers briefs. En cas d’échec, réessayez.',
  },
  briefTimes: {
    title: 'Heures des briefs',
    text: 'Pour changer l’heure d’un brief, ouvrez les $t(settings.title) depuis l’onglet $t(common.tabs.tools) et touchez « $t(settings.morningTime) » ou « $t(settings.eveningTime) ». Au départ, ils arrivent à 07:00 et 18:00. Une nouvelle heure à moins de 30 minutes s’applique dès le lendemain. En voyage, les briefs suivent le fuseau horaire du téléphone, sauf si vous en fixez un.',
  },
  player: {
    title: 'Écouter un brief',
    text: 'Dans le lecteur, faites glisser la forme d’onde ou touchez une phrase pour vous y rendre. Chaque section peut être réécoutée, et le bouton de vitesse règle la lecture de 0,75x à 2x. Une phrase liée à un élément propose la suite à donner, et « $t(brief.player.ask) » ouvre le chat. L’audio continue dans le mini-lecteur. La voix se choisit dans les $t(settings.title).',
  },
  keeper: {
    title: 'Keeper',
    text: 'Keeper suit les engagements, ou promesses, sous « $t(keeper.tabs.owe) » et « $t(keeper.tabs.owed) ». Ajoutez-en avec le bouton plus ; l’échéance peut être saisie, par exemple « vendredi ». Balayez une ligne, ou ouvrez-la, pour la marquer comme faite, relancer ou la supprimer ; ouvrez-la pour la mettre en pause. « $t(keeper.actions.chase) » prépare un brouillon, et Keeper en prépare un de lui-même quand ce qu’on vous doit est en retard. Les promesses trouvées dans vos e-mails vous sont suggérées.',
  },
  drafts: {
    title: 'Brouillons et accord',
    text: 'Aucun e-mail ne peut partir sans votre accord. Réponses, relances et messages de suivi attendent dans Keeper, sous « $t(keeper.tabs.drafts) ». Ouvrez un brouillon pour vérifier l’expéditeur et le destinataire, le modifier, ou le rendre plus court, plus chaleureux ou plus ferme. Touchez « $t(drafts.approve) » pour l’envoyer tel que vous le voyez, ou « $t(drafts.reject.action) » pour l’écarter. Si l’envoi échoue, le brouillon en donne la raison et propose « $t(common.retry) ».',
  },
  arbiter: {
    title: 'Arbiter',
    text: 'Arbiter classe vos contacts selon leur éloignement. Chacun a un rythme, de 30 jours sauf si vous le modifiez. Le score reste à 0 jusqu’à cette échéance et atteint 1 au double : pour 30 jours, 48 jours de silence donnent 0,60. Les e-mails et les réunions passées comptent d’eux-mêmes, et « $t(arbiter.weSpoke) » note tout autre échange. « $t(arbiter.followUp) » rédige un brouillon. Vous pouvez aussi ajouter, mettre en sourdine et fusionner des personnes.',
  },
  contactImport: {
    title: 'Importer des contacts',
    text: 'Importez des contacts dans Arbiter depuis un fichier vCard ou CSV, tel que l’exporte un carnet d’adresses. Un aperçu s’affiche d’abord, et importer deux fois le même fichier ne crée aucun doublon. La limite est de 10 Mo et 20 000 contacts. Avec une messagerie reliée, Arbiter propose aussi les personnes à qui vous avez écrit.',
  },
  scenarios: {
    title: 'Scénarios',
    text: 'Dans Cartographer, ouvrez « $t(feeds.scenariosTab) » et touchez « $t(scenarios.new) ». Indiquez une hypothèse, un horizon et un à huit facteurs. Vous obtenez trois issues, chacune avec sa probabilité, ses premiers signes et ses risques. Touchez « $t(scenarios.watch.start) » à côté d’un signe et vérifiez ses mots-clés : les articles correspondants de vos flux y sont joints, et votre prochain brief les signale.',
  },
  chats: {
    title: 'Chats',
    text: 'Les trois piliers, Keeper, Arbiter et Cartographer, ont chacun un chat IA, derrière la bulle en haut de l’écran. Saisissez un message de 4 000 caractères au plus, utilisez le micro pour dicter, ou choisissez de joindre un PDF, un fichier texte ou une image de 10 Mo au plus. Les pastilles sous une réponse ouvrent ses sources. Une action proposée ne fait rien avant que vous touchiez « $t(common.confirm) ». Chaque question compte dans un quota quotidien, renouvelé à minuit.',
  },
  correspondent: {
    title: 'Correspondent',
    text: 'Correspondent, dans l’onglet $t(common.tabs.tools), trie votre courrier entre « $t(mail.tabs.arrived) », « $t(mail.tabs.waiting) » et « $t(mail.tabs.handled) ». Les newsletters et les messages automatiques ne vous attendent jamais. Pour répondre à un e-mail, ouvrez-le et touchez « $t(mail.draftReply) ». Si vous répondez depuis une autre application, il est classé à la synchronisation suivante.',
  },
  accounts: {
    title: 'Comptes connectés',
    text: 'Pour connecter une boîte mail ou un agenda, ouvrez les $t(settings.title) et touchez « $t(settings.accounts) ». La messagerie passe par IMAP et SMTP ; chez les fournisseurs connus, votre adresse complète le reste. Gmail et iCloud demandent un mot de passe d’application. Un calendrier se relie par une adresse CalDAV ou ICS. Chaque compte affiche son état et sa dernière synchronisation. S’il a expiré ou signale une erreur, touchez « $t(accounts.reconnect) ». « $t(accounts.disconnect.action) » efface son mot de passe et ce qui a été synchronisé.',
  },
  cueCards: {
    title: 'Fiches',
    text: 'Pour préparer une réunion, ouvrez Fiches dans l’onglet $t(common.tabs.tools) et choisissez-la. Sa fiche présente les participants, votre historique avec eux, les engagements et les échanges en cours, chacun avec sa source. Les fiches du jour sont préparées à l’avance et s’ouvrent sans réseau. Les réunions viennent de votre agenda, ou s’ajoutent à la main.',
  },
  debrief: {
    title: 'Débrief',
    text: 'Après une réunion, ouvrez Débrief dans l’onglet $t(common.tabs.tools) et dictez ou saisissez votre compte rendu. Dayward y relève des notes, des engagements et des suivis ; cochez et modifiez ceux à enregistrer. Les suivis deviennent des brouillons à approuver. Un compte rendu écrit sans réseau est gardé pour plus tard.',
  },
  search: {
    title: 'Recherche',
    text: 'La Recherche, dans Atlas et dans l’onglet $t(common.tabs.tools), permet de chercher et de retrouver des mots dans les briefs, mémos, documents, pièces jointes, conversations, e-mails, engagements, contacts, réunions, informations et scénarios. Le début d’un mot suffit, les accents sont ignorés, et tous les mots doivent figurer. Touchez un résultat pour l’ouvrir.',
  },
  memos: {
    title: 'Mémos',
    text: 'Les mémos, dans l’onglet $t(common.tabs.tools), servent à écrire des notes rapides en texte simple. Ils s’enregistrent pendant la saisie, même sans réseau. Vous pouvez partager un mémo, ou le supprimer et annuler ce geste.',
  },
  scribe: {
    title: 'Scribe',
    text: 'Scribe, dans l’onglet $t(common.tabs.tools), accueille les documents longs, avec titres, gras, italique, listes et liens. Ils s’enregistrent pendant la saisie. Dans un document, ouvrez « $t(notes.history.title) » pour consulter une ancienne version et la restaurer.',
  },
  identity: {
    title: 'Revue d’identité',
    text: 'La Revue d’identité, dans l’onglet $t(common.tabs.tools), liste ce que l’assistant croit savoir de vous et de vos contacts, avec la source de chaque information. Vous pouvez en corriger une, la marquer comme fausse ou la supprimer. Votre correction l’emporte sur toute déduction ultérieure.',
  },
  alerts: {
    title: 'Alertes',
    text: 'Les $t(settings.title) offrent trois interrupteurs pour activer ou désactiver les notifications : une de vos promesses en retard, un contact dont le score dépasse 0,5, et un titre contenant un de vos mots-clés, cinq par jour au plus. La cloche d’Atlas liste toutes les alertes. Si les interrupteurs sont bloqués par le système, autorisez les notifications dans les réglages du téléphone.',
  },
  widgets: {
    title: 'Widgets',
    text: 'Pour ajouter un widget, appuyez longuement sur l’écran d’accueil du téléphone, ouvrez la liste des widgets et choisissez Dayward. Il y en a quatre : $t(widgets.MorningBrief.title), $t(widgets.EveningBrief.title), Correspondent et $t(widgets.PendingDrafts.title). Ils s’actualisent à chaque synchronisation. Avec le verrouillage, ils n’affichent que des nombres.',
  },
  lock: {
    title: 'Verrouillage biométrique',
    text: 'Pour l’activer, touchez « $t(lock.setting) » dans les $t(settings.title). Dayward demande alors Face ID, votre empreinte ou votre code au démarrage, et après plus de 5 minutes en arrière-plan. L’interrupteur reste inactif tant qu’aucun visage ni aucune empreinte n’est configuré sur le téléphone.',
  },
  settings: {
    title: 'Réglages',
    text: 'Ouvrez les $t(settings.title) avec la roue dentée de l’onglet $t(common.tabs.tools). Vous pouvez y changer votre nom, votre signature, le fuseau horaire et la langue (anglais, français ou allemand), revoir la visite guidée et vous déconnecter. Si vous avez oublié votre mot de passe, un lien envoyé à votre adresse vous permet d’entrer.',
  },
  offline: {
    title: 'Hors ligne',
    text: 'Sans internet, par exemple en mode avion, vos données restent lisibles et modifiables ; les modifications sont synchronisées plus tard. Les chats, les nouveaux scénarios et l’approbation d’un brouillon attendent le retour du réseau. La recherche porte sur ce qui se trouve sur le téléphone.',
  },
  privacy: {
    title: 'Confidentialité',
    text: 'Dans les $t(settings.title), « $t(settings.yourData) » indique ce qui est stocké, où, et ce que voit le modèle d’IA. Vous pouvez y lister des domaines privés, dont le courrier n’atteint jamais le modèle, et tout exporter en JSON, et vos contacts en vCard. Aucun autre utilisateur ne voit vos données, et le modèle ne peut rien envoyer ni modifier.',
  },
  deletion: {
    title: 'Supprimer vos données',
    text: 'Pour supprimer votre compte, ouvrez les $t(settings.title), touchez « $t(privacy.delete.title) » et saisissez DELETE pour confirmer. Cela va effacer toutes vos données du serveur et de vos appareils, puis fermer votre session. C’est irréversible. Votre messagerie et votre agenda eux-mêmes ne sont pas touchés.',
  },
  overview: {
    title: 'Visite guidée',
    text: 'Dayward est votre chef de cabinet. Il vous lit un brief matin et soir. Atlas cartographie votre actualité, Keeper suit les promesses, Arbiter veille sur vos relations, et Cartographer gère les flux et les scénarios. Pour commencer, ajoutez un flux et votre messagerie ; le reste en découle.',
  },
};
