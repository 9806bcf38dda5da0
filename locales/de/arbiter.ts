import type { arbiter as english } from '../en/arbiter';

export const arbiter: typeof english = {
  picker: {
    search: 'Kontakte durchsuchen',
    nobody: 'Kein Kontakt passt dazu.',
    typeName: 'Geben Sie einen Namen ein, um Ihren ersten Kontakt anzulegen.',
    more: 'Die übrigen finden Sie über die Suche.',
    add: '„{{name}}“ als Kontakt anlegen',
    choose: 'Kontakt wählen',
    change: 'Ändern',
    remove: '{{name}}, entfernen',
  },
};
