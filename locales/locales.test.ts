import { expect, test } from 'vitest';

import { de } from './de';
import { en } from './en';
import { fr } from './fr';

function textsOf(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : textsOf(value, `${prefix}${key}.`),
  );
}

const placeholdersIn = (text) => text.match(/(?<=\{\{)\w+/g) ?? [];
const english = new Map(textsOf(en));

test.each(Object.entries({ fr, de }))(
  '%s has the keys of English, and no placeholder that English lacks',
  (_name, language) => {
    const texts = textsOf(language);
    expect(texts.map(([key]) => key).sort()).toEqual([...english.keys()].sort());
    const unfilled = texts.filter(([key, text]) =>
      placeholdersIn(text).some(
        (name) => !['count', ...placeholdersIn(english.get(key))].includes(name),
      ),
    );
    expect(unfilled).toEqual([]);
  },
);
