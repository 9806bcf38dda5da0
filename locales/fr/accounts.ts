import type { accounts as english } from '../en/accounts';

export const accounts: typeof english = {
  errors: {
    secretLost: 'Dayward n’a plus les identifiants de ce compte. Reconnectez-le.',
    wrongPassword: 'Le serveur a refusé cet identifiant et ce mot de passe.',
    appPassword:
      'Cette boîte exige un mot de passe d’application. Créez-en un dans ses réglages de sécurité et saisissez-le ici.',
    noPassword:
      'Cette boîte n’accepte pas de mot de passe. Elle ne peut être liée qu’en passant par son fournisseur.',
    tlsRequired:
      'Ce port ne propose pas le chiffrement choisi. Dayward ne se connecte que par TLS.',
    busy: 'Le serveur de messagerie est occupé. Réessayez dans quelques minutes.',
    signInEnded:
      'Le fournisseur n’accepte plus cette connexion. Reconnectez-vous avec cette adresse.',
    signInDenied: 'L’accès n’a pas été accordé : rien n’a été lié.',
    providerGone: 'La connexion par ce fournisseur n’est plus proposée.',
    providerDown:
      'La connexion du fournisseur ne fonctionne pas pour le moment. Réessayez plus tard.',
    tooMany: 'Vous pouvez lier jusqu’à {{most}} boîtes. Déconnectez-en une d’abord.',
  },
};
