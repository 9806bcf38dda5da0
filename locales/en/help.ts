export const help = {
  atlas: {
    title: 'Atlas',
    text: 'Atlas, the first tab, is a world map of the news in your feeds. Items that come with coordinates are pins; the others are in the list below, and the countries they name are shaded. The chips filter by feed. Tap a pin or a headline to read its summary, open its link or ask Cartographer about it.',
  },
  feeds: {
    title: 'Feeds',
    text: 'To add a news feed, open Cartographer, tap “$t(feeds.add)” and paste the address of a site or RSS feed, or choose “$t(feeds.currentEvents)”. Keywords keep only the items that hold one of them, and a keyword in a headline makes it high priority. Open a feed to edit, pause or remove it. You can have 20 feeds, and import or export them as OPML. They sync about every 30 minutes.',
  },
  briefs: {
    title: 'Briefs',
    text: 'The Morning Brief has four sections: Day, World, Relations and Holding. The End-of-Day Brief has three: Day done, Relations and Holding. Both are made from your records and read aloud. Open one from the card on Atlas, or tap “$t(brief.briefMeNow)” for a fresh one. The list keeps your last 30 briefs. If one failed, retry it.',
  },
  briefTimes: {
    title: 'Brief times',
    text: "To change the time at which a brief is delivered, open $t(settings.title) from the $t(common.tabs.tools) tab and tap “$t(settings.morningTime)” or “$t(settings.eveningTime)”. They start at 07:00 and 18:00. A new time that is less than 30 minutes away applies from the next day. When you travel, briefs arrive by your phone's time zone, unless you pin one.",
  },
  player: {
    title: 'Listening to a brief',
    text: 'In the player, drag the waveform or tap a sentence to jump to it. Each section has a replay button, and the speed button makes playback slower or faster, from 0.75x to 2x. A sentence about a record offers its next step, and “$t(brief.player.ask)” opens the chat on it. The audio carries on in the mini player when you leave. Choose the voice in $t(settings.title).',
  },
  keeper: {
    title: 'Keeper',
    text: 'Keeper tracks commitments, or promises, under “$t(keeper.tabs.owe)” and “$t(keeper.tabs.owed)”. Add one with the plus button; its due date can be typed, such as “Friday”. Swipe a row, or open it, to mark it done, chase it or delete it; open it to snooze it. “$t(keeper.actions.chase)” writes a draft for you to approve, and Keeper drafts one by itself when something owed to you is overdue. Promises found in your mail appear as suggestions to track or dismiss.',
  },
  drafts: {
    title: 'Drafts and approval',
    text: 'Nothing is sent without your approval. Replies, chases and follow-ups wait in Keeper under “$t(keeper.tabs.drafts)”. Open a draft to check its sender and recipient, edit it, or make it shorter, warmer or firmer. Tap “$t(drafts.approve)” to send the email exactly as you see it, or “$t(drafts.reject.action)” to drop it. If sending fails, the draft says why and offers “$t(common.retry)”.',
  },
  arbiter: {
    title: 'Arbiter',
    text: 'Arbiter sorts your contacts by drift score. Each has a cadence, 30 days unless you edit it. Drift is 0 until the cadence has passed, and reaches 1 at twice that time: with a cadence of 30 days, 48 quiet days give 0.60. Mail and past meetings count as contact by themselves, and “$t(arbiter.weSpoke)” notes any other. “$t(arbiter.followUp)” writes a draft. You can also add, mute and merge people.',
  },
  contactImport: {
    title: 'Importing contacts',
    text: 'Import contacts into Arbiter from a vCard or CSV file, as address books export them. You see a preview first, and importing a file twice adds nobody twice. A file can have 10 MB and 20,000 contacts. Once a mailbox is linked, Arbiter also proposes the people you have written to.',
  },
  scenarios: {
    title: 'Scenarios',
    text: 'In Cartographer, open “$t(feeds.scenariosTab)” and tap “$t(scenarios.new)”. State a what-if, a horizon and one to eight factors. You get three outcomes, each with a likelihood, early signs and risks. Tap “$t(scenarios.watch.start)” beside a sign and check its keywords: matching stories from your feeds are attached as evidence, and your next brief mentions them.',
  },
  chats: {
    title: 'Chats',
    text: 'The three pillars, Keeper, Arbiter and Cartographer, each have an AI chat behind the speech bubble at the top. Type a message of up to 4,000 characters, dictate with the microphone, or attach a PDF, text file or image of up to 10 MB. The chips under a reply open its sources. An action card does nothing until you tap “$t(common.confirm)”. Each question counts towards a daily allowance, a limit that renews at midnight.',
  },
  correspondent: {
    title: 'Correspondent',
    text: 'Correspondent, in the $t(common.tabs.tools) tab, sorts the mail in your inbox into “$t(mail.tabs.arrived)”, “$t(mail.tabs.waiting)” and “$t(mail.tabs.handled)”. Newsletters and automatic messages never wait on you. To answer an email, open it and tap “$t(mail.draftReply)”. If you reply from another mail app, the item clears at the next sync.',
  },
  accounts: {
    title: 'Connected Accounts',
    text: 'To connect a mailbox or link a calendar, open $t(settings.title) and tap “$t(settings.accounts)”. Email uses IMAP and SMTP; for well-known providers your address fills in the rest. Gmail and iCloud need an app password. A calendar takes a CalDAV or ICS address. Each account shows its status and last sync. If it has expired or shows an error, tap “$t(accounts.reconnect)”. “$t(accounts.disconnect.action)” removes its password and what was synced.',
  },
  cueCards: {
    title: 'Cue Cards',
    text: "To prepare for a meeting, open Cue Cards in the $t(common.tabs.tools) tab and pick it. Its card shows who attends, your history with them, open commitments and open threads, each with its source. Today's cards are made ahead, so they open without a connection. Meetings come from your calendar, or you can add one by hand.",
  },
  debrief: {
    title: 'Debrief',
    text: 'After a meeting, open Debrief in the $t(common.tabs.tools) tab and dictate or type what happened. Dayward finds notes, commitments and follow-ups in your account; tick and edit those to save. Follow-ups become drafts for you to approve. An account written without a connection is kept for later.',
  },
  search: {
    title: 'Memory Search',
    text: "Memory Search, on Atlas and in the $t(common.tabs.tools) tab, lets you find words in briefs, memos, documents, attachments, conversations, mail, commitments, contacts, meetings, facts and scenarios. The beginning of a word is enough, accents don't matter, and several words must all match. Tap a result to open it.",
  },
  memos: {
    title: 'Memos',
    text: 'Memos, in the $t(common.tabs.tools) tab, are where you write quick notes in plain text. They save as you type, even without a connection. You can share a memo, or delete it and undo that.',
  },
  scribe: {
    title: 'Scribe',
    text: 'Scribe, in the $t(common.tabs.tools) tab, holds longer documents with headings, bold, italic, lists and links. They save as you type. Open “$t(notes.history.title)” in a document to preview an older version and restore it.',
  },
  identity: {
    title: 'Identity Review',
    text: 'Identity Review, in the $t(common.tabs.tools) tab, lists the facts that the assistant believes about you and your contacts, with where it learned each. Edit a fact to correct it, mark it wrong or delete it. Your correction holds against whatever is inferred later.',
  },
  alerts: {
    title: 'Alerts',
    text: "$t(settings.title) has three switches to turn notifications on or off: for a promise of yours that is overdue, for a contact whose drift passes 0.5, and for a headline with one of your keywords, five a day at most. The bell on Atlas lists every alert. If the switches say that they are blocked, allow notifications in your phone's settings.",
  },
  widgets: {
    title: 'Widgets',
    text: "To add a widget, touch and hold your phone's home screen, open its list of widgets and choose Dayward. There are four: $t(widgets.MorningBrief.title), $t(widgets.EveningBrief.title), Correspondent and $t(widgets.PendingDrafts.title). They refresh when the app syncs. With the lock on, they show only counts.",
  },
  lock: {
    title: 'Biometric lock',
    text: 'Turn on “$t(lock.setting)” in $t(settings.title). Dayward then asks for Face ID, your fingerprint or your passcode when it starts, and after more than 5 minutes in the background. The switch is disabled until a face or fingerprint is set up on your phone.',
  },
  settings: {
    title: 'Settings',
    text: 'Open $t(settings.title) with the gear in the $t(common.tabs.tools) tab. There you can change your name, signature, time zone and language (English, French or German), replay the tour, and sign out. If you forget your password, you can sign in with a link sent to your address.',
  },
  offline: {
    title: 'Offline',
    text: 'Without internet, as in airplane mode, your records stay readable and you can edit them; the edits sync later. Chats, new scenarios and approving a draft have to wait until you are online. Search covers what is on the phone.',
  },
  privacy: {
    title: 'Privacy',
    text: 'In $t(settings.title), “$t(settings.yourData)” says what is stored where and what the AI model sees. There you can list private domains, whose mail never reaches the model, and export or download everything as JSON and your contacts as vCard. No other user can see your data, and the model cannot send or change anything.',
  },
  deletion: {
    title: 'Deleting your data',
    text: 'To delete your account, open $t(settings.title), tap “$t(privacy.delete.title)” and type DELETE to confirm. This will erase all your data from the server and your devices, and sign you out. It cannot be undone. Your mailbox and calendar themselves are not touched.',
  },
  overview: {
    title: 'Tour',
    text: 'Dayward is your chief of staff. It reads you a brief each morning and evening. Atlas maps your news, Keeper tracks promises, Arbiter watches relationships, and Cartographer manages feeds and scenarios. To get started, add a feed and your email account; the rest fills in from there.',
  },
};
