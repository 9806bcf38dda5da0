import { findProgram } from '@/dev/stack/prerequisites';

export function chromiumOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome'].map(findProgram).find(Boolean);
  if (!executablePath) throw new Error('Chromium is missing: put it on PATH or set CHROMIUM_PATH.');
  return { executablePath, args: ['--disable-quic', '--autoplay-policy=no-user-gesture-required'] };
}
