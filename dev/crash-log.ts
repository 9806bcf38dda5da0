import type { CrashReporter } from '@/lib/services/crash-reporter';

export const crashes: CrashReporter = {
  report: ({ name, frames }) => console.error(['Crash report', name, ...frames].join('\n')),
};
