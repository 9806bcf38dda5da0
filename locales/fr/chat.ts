import type { chat as english } from '../en/chat';

export const chat: typeof english = {
  dictation: {
    start: 'Dicter',
    stop: 'Arrêter la dictée',
    denied: 'Pour dicter, autorisez le micro dans les réglages de votre téléphone.',
    failed: 'La dictée ne fonctionne pas pour le moment. Vous pouvez saisir votre texte.',
  },
};
