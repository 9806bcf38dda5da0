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
  },
  email: 'E-mail',
  password: 'Mot de passe',
  submit: 'Se connecter',
  tagline: 'Votre chef de cabinet personnel',
};
