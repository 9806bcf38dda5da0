import { describe, expect, test } from 'vitest';

import { contactsToVCard } from '@/domain/contacts/write-vcard';

import { readContactFile } from './read-file';

const read = (text, encoding = 'utf8') => readContactFile(Buffer.from(text, encoding));
const elodie = { name: 'Élodie Müller', emails: ['e@example.org'], company: 'Helvane', notes: '' };
const vCard = (...lines) => ['BEGIN:VCARD', 'VERSION:3.0', ...lines, 'END:VCARD', ''].join('\r\n');

describe('CSV', () => {
  test.each(
    Object.entries({
      Google:
        'First Name,Middle Name,Last Name,Phonetic First Name,Name Prefix,Organization Name,Organization Title,E-mail 1 - Label,E-mail 1 - Value\nÉlodie,,Müller,El,,Helvane,CFO,* Work,e@example.org ::: E@example.org',
      Outlook:
        'First Name,Last Name,Company,E-mail Address,E-mail Type,E-mail Display Name\r\nÉlodie,Müller,Helvane,e@example.org,SMTP,Élodie (e@example.org)',
      'Outlook with Exchange':
        'First Name,Last Name,Company,E-mail Address,E-mail Type,E-mail Display Name\r\nÉlodie,Müller,Helvane,/o=ExchangeLabs/cn=Recipients/cn=elodie,EX,Élodie (e@example.org)',
      'Outlook in French':
        '"Titre";"Prénom";"Nom";"Société ";"Adresse de messagerie";"Type de messagerie";"Nom complet de l\'adresse de messagerie"\n"Mme";"Élodie";"Müller";"Helvane";"e@example.org";"SMTP";"Élodie"',
      'Outlook in German':
        'Anrede,Vorname,Weitere Vornamen,Nachname,Firma,E-Mail-Adresse,E-Mail-Typ,E-Mail: Angezeigter Name,E-Mail 2: Adresse\nFrau,Élodie,,Müller,Helvane,,SMTP,Élodie,e@example.org',
      'newer Outlook in French':
        'Prénom,Nom,Société,Adresse de courrier,Type de courrier\nÉlodie,Müller,Helvane,e@example.org,SMTP',
      'short headers':
        'First,Middle,Last,Email (Other),Company\nÉlodie,,Müller,e@example.org,Helvane',
      LinkedIn:
        'Notes:\n"When exporting your data, some addresses may be missing."\n\nFirst Name,Last Name,URL,Email Address,Company,Position,Connected On\nÉlodie,Müller,https://example.org/in/e,e@example.org,Helvane,CFO,04 Mar 2024',
      Thunderbird:
        'First Name,Last Name,Display Name,Nickname,Primary Email,Secondary Email,Organization,\nE,M,Élodie Müller,Elo,,e@example.org,Helvane,',
      'Thunderbird in French':
        'Prénom,Nom de famille,Nom à afficher,Adresse électronique principale,Société\nÉlodie,Müller,,e@example.org,Helvane',
      'Thunderbird in German':
        'Vorname\tNachname\tAnzeigename\tPrimäre E-Mail-Adresse\tOrganisation\nÉlodie\tMüller\t\te@example.org\tHelvane',
      'a title, blank rows and other letter case':
        'sep=;\nName;;\n;;\n NAME ; EMAIL ; company\n\n Élodie  Müller ; Élodie <E@Example.org> ;Helvane\n;;\n---\n',
    }),
  )('reads %s', (_source, text) => {
    expect(read(text)).toEqual({ cards: [elodie], problems: [] });
  });

  test.each([
    ['latin1', ''],
    ['utf8', '\ufeff'],
    ['utf16le', '\ufeff'],
  ])('reads %s', (encoding, mark) => {
    expect(
      read(`${mark}Name,Email,Company\nÉlodie Müller,e@example.org,Helvane\n`, encoding).cards,
    ).toEqual([elodie]);
  });

  test('puts the main address first', () => {
    const { cards } = read('E-mail 2 Address,E-mail Address\nb@example.org,a@example.org');
    expect(cards[0].emails).toEqual(['a@example.org', 'b@example.org']);
  });

  test('names bad rows by their line, and loads the rest', () => {
    const { cards, problems } = read(
      'Name,Email,Notes\nAnn,ann@example.org,"two\nlines"\n,nonsense,\nDoe, John,j@example.org,hi\nBob,bob@,\n',
    );
    expect(cards.map(({ name, emails }) => [name, emails])).toEqual([
      ['Ann', ['ann@example.org']],
      ['Bob', []],
    ]);
    expect(problems).toEqual([
      { line: 4, label: 'nonsense', reason: 'empty' },
      { line: 5, label: 'Doe, John, j@example.org', reason: 'extraCells' },
      { line: 6, label: 'Bob', reason: 'address' },
    ]);
  });
});

describe('vCard', () => {
  test('reads quoted-printable in its stated character set, and a name given in parts', () => {
    const text = vCard(
      'N;CHARSET=Windows-1252;ENCODING=QUOTED-PRINTABLE:M=FCller;= ',
      '=C9lodie',
      'item1.email;type="a:b":e@example.org',
      'ORG:Helvane;Finance',
    );
    expect(read(text).cards).toEqual([elodie]);
  });

  test('skips and names a card that is cut off or empty', () => {
    const { cards, problems } = read(
      `BEGIN:VCARD\r\nFN:Cut Off\r\n${vCard('FN:Whole')}${vCard('TEL:555')}`,
    );
    expect(cards.map(({ name }) => name)).toEqual(['Whole']);
    expect(problems).toEqual([
      { line: 1, label: 'Cut Off', reason: 'cutOff' },
      { line: 7, label: '555', reason: 'empty' },
    ]);
  });

  test('reads files that were joined without a line break', () => {
    const { cards } = read(
      `${vCard('FN:Ann').trim()}${vCard('FN:Bob').trim()}\ufeff${vCard('FN:Cy')}`,
    );
    expect(cards.map(({ name }) => name)).toEqual(['Ann', 'Bob', 'Cy']);
  });

  test("reads a card that holds an assistant's card", () => {
    const assistant = vCard('FN:Bob', 'EMAIL:bob@example.org');
    expect(read(vCard('FN:Ann', 'AGENT:', assistant, 'EMAIL:ann@example.org'))).toMatchObject({
      cards: [{ name: 'Ann', emails: ['ann@example.org'] }],
      problems: [],
    });
  });

  test('reads back what Dayward exports', () => {
    const contact = {
      ...elodie,
      company: 'A; B, C',
      notes: `C:\\new\nEND:VCARD\n${'é😀 '.repeat(60)}end`,
    };
    expect(read(contactsToVCard([contact])).cards).toEqual([contact]);
  });
});

test.each([
  ['tooLarge', 'x'.repeat(10 * 1024 * 1024 + 1)],
  ['tooMany', `Name\n${'Ann\n'.repeat(20_001)}`],
  ['noHeader', 'Date,Amount\n2027-01-01,5'],
  ['noContacts', ''],
  ['noContacts', 'Name,Email\n'],
  ['openQuote', 'Name,Email\n"Ann,a@example.org\nBob,b@example.org'],
])('refuses with %s', (code, text) => {
  expect(() => read(text)).toThrow(`arbiter.import.errors.${code}`);
});
