export { AppLayout as default } from '@/screens/shell/AppLayout';

/** A screen opened by a link has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };
