import type { signIn as english } from '../en/sign-in';

export const signIn: typeof english = {
  errors: {
    email: 'Saisissez une adresse comme nom@exemple.fr.',
    wrongPassword: 'L’adresse ou le mot de passe est incorrect.',
    emailTaken: 'Un compte existe déjà pour cette adresse. Connectez-vous ou demandez un lien.',
    shortPassword: 'Utilisez au moins 8 caractères.',
    throttled: 'Trop de tentatives. Patientez quelques minutes.',
    disabled: 'Ce compte a été désactivé.',
    noPassword: 'Saisissez votre mot de passe.',
    codeFormat: 'Le code comporte huit chiffres.',
    codeWrong: 'Ce lien ou ce code est incorrect. Utilisez l’e-mail le plus récent.',
    codeExpired: 'Ce lien ou ce code a expiré ou a déjà servi. Demandez un nouvel e-mail.',
    tooManyMails:
      'Trop d’e-mails ont été demandés. Utilisez le dernier ou réessayez dans une heure.',
    mailFailed: 'L’e-mail n’a pas pu être envoyé. Réessayez dans un instant.',
    otherAccount: 'Ce lien concerne un autre compte. Déconnectez-vous d’abord dans les réglages.',
    brokenLink: 'Ce lien est incomplet. Saisissez plutôt le code de l’e-mail.',
  },
  email: 'E-mail',
  password: 'Mot de passe',
  newPassword: 'Nouveau mot de passe',
  backToSignIn: 'Retour à la connexion',
  stillOpening: 'Dayward tarde à répondre. Nous continuons d’essayer.',
  modes: {
    password: {
      title: 'Dayward',
      subtitle: 'Votre chef de cabinet personnel',
      submit: 'Se connecter',
    },
    register: {
      offer: 'Créer un compte',
      title: 'Créez votre compte',
      subtitle: 'Votre premier brief dans une minute.',
      submit: 'Créer le compte',
    },
    link: {
      offer: 'Se connecter avec un lien',
      title: 'Sans mot de passe',
      subtitle: 'Nous vous envoyons un lien et un code par e-mail.',
      submit: 'Envoyer le lien',
    },
    reset: {
      offer: 'Mot de passe oublié ?',
      title: 'Nouveau mot de passe',
      subtitle: 'Nous vous envoyons un lien et un code pour en choisir un nouveau.',
      submit: 'Envoyer le lien',
    },
  },
  code: {
    title: 'Consultez vos e-mails',
    sentTo: 'Ouvrez le lien envoyé à {{email}} ou saisissez son code ici.',
    label: 'Code',
    submit: {
      signIn: 'Se connecter',
      reset: 'Enregistrer et se connecter',
      verify: 'Confirmer mon adresse',
    },
    resend: 'Renvoyer un e-mail',
    resent: 'Un nouvel e-mail est en route. Seul son code est valable.',
  },
  link: {
    open: 'Ouvrir Dayward',
    otherDevice: 'Dayward est sur un autre appareil ? Saisissez-y le code de l’e-mail.',
  },
  mail: {
    signIn: {
      subject: 'Connexion à Dayward',
      intro: 'Ouvrez ce lien sur votre téléphone pour vous connecter.',
    },
    reset: {
      subject: 'Choisissez un nouveau mot de passe',
      intro: 'Ouvrez ce lien sur votre téléphone pour choisir un nouveau mot de passe Dayward.',
    },
    verify: {
      subject: 'Confirmez votre adresse',
      intro:
        'Bienvenue sur Dayward. Ouvrez ce lien sur votre téléphone pour confirmer que cette adresse est la vôtre.',
    },
    orCode: 'Ou saisissez ce code dans l’application :',
    validity:
      'Il est valable une fois, pendant {{minutes}} minutes. Si vous n’avez rien demandé, ignorez cet e-mail.',
  },
};
