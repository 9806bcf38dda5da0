export const feeds = {
  currentEvents: 'Current events',
  errors: {
    addressMissing: 'Enter the address of a site or feed.',
    titleMissing: 'Give the feed a name.',
    keywordTooLong: 'A keyword can have up to 100 characters. Separate keywords with commas.',
    tooManyKeywords: 'A feed can have up to 30 keywords.',
    notAFeed: 'That is not an RSS, Atom or JSON feed.',
    noFeedFound: 'That page is not a feed, and its site offers none.',
    gone: 'There is nothing at that address. The feed may have moved.',
    refused: 'That site does not let Dayward read it.',
    throttled: 'That site has asked Dayward to come back later.',
    serverFault: 'That site has a problem at the moment (error {{status}}).',
    noCurrentEvents: 'This server offers no current events. Add a site or feed instead.',
    duplicate: 'You already watch this as “{{title}}”.',
    limit: 'You can watch up to {{most}} feeds. Remove one to add another.',
    notOpml: 'That file is not OPML. Export your feeds as OPML from your reader.',
  },
};
