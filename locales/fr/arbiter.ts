import type { arbiter as english } from '../en/arbiter';

export const arbiter: typeof english = {
  picker: {
    search: 'Rechercher un contact',
    nobody: 'Aucun contact ne correspond.',
    typeName: 'Saisissez un nom pour ajouter votre premier contact.',
    more: 'Lancez une recherche pour trouver les autres.',
    add: 'Ajouter « {{name}} » aux contacts',
    choose: 'Choisir un contact',
    change: 'Changer',
    remove: '{{name}}, retirer',
  },
};
