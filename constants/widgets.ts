export const widgetNames = [
  'MorningBrief',
  'EveningBrief',
  'Correspondent',
  'PendingDrafts',
] as const;
export type WidgetName = (typeof widgetNames)[number];

export const APP_SCHEME = 'dayward';
