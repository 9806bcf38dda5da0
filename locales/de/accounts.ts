import type { accounts as english } from '../en/accounts';

export const accounts: typeof english = {
  errors: {
    secretLost: 'Dayward hat die Zugangsdaten dieses Kontos nicht mehr. Verbinden Sie es erneut.',
    wrongPassword: 'Der Server hat diesen Benutzernamen und dieses Passwort abgelehnt.',
    appPassword:
      'Dieses Postfach verlangt ein App-Passwort. Erstellen Sie eines in seinen Sicherheitseinstellungen und geben Sie es hier ein.',
    noPassword:
      'Dieses Postfach akzeptiert kein Passwort. Es lässt sich nur über die Anmeldung beim Anbieter verbinden.',
    tlsRequired:
      'Dieser Port bietet die gewählte Verschlüsselung nicht an. Dayward verbindet sich nur über TLS.',
    busy: 'Der Mailserver ist ausgelastet. Versuchen Sie es in einigen Minuten erneut.',
    signInEnded:
      'Der Anbieter akzeptiert diese Anmeldung nicht mehr. Melden Sie sich mit dieser Adresse erneut an.',
    signInDenied: 'Der Zugriff wurde nicht erlaubt, daher wurde nichts verbunden.',
    providerGone: 'Die Anmeldung über diesen Anbieter wird nicht mehr angeboten.',
    providerDown:
      'Die Anmeldung beim Anbieter funktioniert gerade nicht. Versuchen Sie es später erneut.',
    tooMany: 'Sie können bis zu {{most}} Postfächer verbinden. Trennen Sie zuerst eines.',
  },
};
