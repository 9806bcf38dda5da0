import type { chat as english } from '../en/chat';

export const chat: typeof english = {
  dictation: {
    start: 'Diktieren',
    stop: 'Diktat beenden',
    denied: 'Erlauben Sie zum Diktieren das Mikrofon in den Einstellungen Ihres Telefons.',
    failed: 'Das Diktieren funktioniert gerade nicht. Sie können stattdessen tippen.',
  },
};
