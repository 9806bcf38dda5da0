export const MEGABYTE = 1024 * 1024;

export const limits = {
  chatCharacters: 4_000,
  attachmentBytes: 10 * MEGABYTE,
  feeds: 20,
  feedBytes: 15 * MEGABYTE,
  scenarioFactors: 8,
  briefsListed: 30,
  contactFileBytes: 10 * MEGABYTE,
  contactsPerImport: 20_000,
  signalAlertsPerDay: 5,
  automaticChasesPerDay: 3,
  relayedMailsPerDay: 20,
  /** A device that has not synced for this long may have missed deletions. */
  tombstoneDays: 60,
} as const;

export const modelCallsPerDay = { free: 200, pro: 2_000 } as const;
