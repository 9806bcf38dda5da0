export const calendar = {
  title: 'Connect a calendar',
  reconnectTitle: 'Reconnect',
  kinds: {
    caldav: 'CalDAV account',
    link: 'Calendar link',
  },
  about: {
    caldav:
      'For iCloud, Fastmail, Nextcloud and other CalDAV servers. Dayward only reads your calendars.',
    link: "In Google Calendar, copy the secret iCal address from the calendar's settings. In Outlook, publish the calendar and copy its ICS link.",
  },
  address: {
    caldav: 'Server address',
    link: 'ICS or webcal link',
  },
  username: 'User name',
  password: 'Password',
  passwordHint: 'iCloud, Fastmail and Yahoo need an app password.',
  kept: {
    caldav:
      "The password is kept encrypted on Dayward's server, so that your calendar syncs overnight.",
    link: "The link is kept encrypted on Dayward's server, so that your calendar syncs overnight.",
  },
  connect: 'Connect',
  offline: 'Go online to connect a calendar.',
  connected_one: 'Calendar connected, with {{count}} event.',
  connected_other: 'Calendar connected, with {{count}} events.',
  partlyRead_one: 'Calendar connected. {{count}} event has unreadable dates and was left out.',
  partlyRead_other: 'Calendar connected. {{count}} events have unreadable dates and were left out.',
  errors: {
    address: 'Enter a web address, such as calendar.example.com.',
    username: 'Enter your user name. It is often your email address.',
    password: 'Enter the password.',
    login: 'The calendar server refused that user name or password. It may need an app password.',
    notCalDav: 'No CalDAV server answers at that address. For an ICS link, choose Calendar link.',
    noCalendars: 'That account has no calendar.',
    unencrypted:
      'The calendar server asks for an unencrypted connection, which Dayward does not use.',
    server: 'The calendar server answered with an error. Try again later.',
    linkNeedsLogin:
      "That link asks for a login. Use the calendar's secret link, or connect it as a CalDAV account.",
    linkGone: "That link leads to no calendar. Copy it again from your calendar's settings.",
    notACalendar:
      "That is not an iCalendar (ICS) file. The link of a calendar's web page does not work.",
    cutShort: 'The calendar file is cut short, so it was not read.',
    tooMany:
      'There is too much in that calendar to sync. Connect a smaller one by its own address.',
    tooManyAccounts: 'You can connect up to {{most}} calendars. Disconnect one first.',
  },
};
