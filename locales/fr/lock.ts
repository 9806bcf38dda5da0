import type { lock as english } from '../en/lock';

export const lock: typeof english = {
  title: 'Dayward est verrouillé',
  subtitle: 'Déverrouillez avec votre visage, votre empreinte ou votre code.',
  unlock: 'Déverrouiller',
  prompt: 'Déverrouiller Dayward',
  turnOff: 'Désactiver le verrouillage de Dayward',
  useSignIn: 'Se connecter plutôt',
  signInAgain: 'Reconnectez-vous pour l’ouvrir.',
  noScreenLock:
    'Cet appareil n’a pas de verrouillage d’écran : reconnectez-vous pour ouvrir Dayward.',
  setting: 'Verrouillage biométrique',
  settingDetail: 'Au démarrage et après 5 minutes d’absence',
  notEnrolled: 'Configurez d’abord un visage ou une empreinte sur cet appareil',
};
