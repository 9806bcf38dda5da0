import type { Locale } from '@/constants/locales';
import { colors } from '@/constants/theme';

export const buttonStyle = `display:inline-block;margin:8px 0;padding:16px 32px;border-radius:999px;background:${colors.gold};color:${colors.onGold};font-weight:700;text-decoration:none`;

/** A page or mail in Dayward's look, around markup that is already escaped. */
export function brandedPage(locale: Locale, markup: string): string {
  return `<!doctype html>
<html lang="${locale}">
  <head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>Dayward</title></head>
  <body style="margin:0;background:${colors.ground};color:${colors.text};font:17px/1.4 system-ui,sans-serif">
    <div style="max-width:420px;margin:auto;padding:48px 24px;text-align:center">
      <h1 style="color:${colors.gold}">Dayward</h1>
      ${markup}
    </div>
  </body>
</html>`;
}
