import { ar } from './locales/ar';
import { en } from './locales/en';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

/** Returns each translation with its dotted key. */
function flattenTranslations(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([name, value]): [string, string][] =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenTranslations(value, `${prefix}${name}.`),
  );
}

function listKeys(tree: object): string[] {
  const keys = flattenTranslations(tree).map(([key]) => key.replace(PLURAL_SUFFIX, ''));
  return [...new Set(keys)].sort();
}

/** Returns "key {{placeholder}}" entries; the plural forms of a key count as one key. */
function listPlaceholders(tree: object): string[] {
  const entries = flattenTranslations(tree).flatMap(([key, text]) =>
    (text.match(/\{\{.+?\}\}/g) ?? []).map((name) => `${key.replace(PLURAL_SUFFIX, '')} ${name}`),
  );
  return [...new Set(entries)].sort();
}

function listMissingPluralKeys(tree: object, forms: string[]): string[] {
  const keys = flattenTranslations(tree).map(([key]) => key);
  return keys
    .filter((key) => PLURAL_SUFFIX.test(key))
    .flatMap((key) => forms.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)))
    .filter((key) => !keys.includes(key));
}

test('both languages have the same keys', () => {
  expect(listKeys(ar)).toEqual(listKeys(en));
});

test('both languages have the same placeholders', () => {
  expect(listPlaceholders(ar)).toEqual(listPlaceholders(en));
});

test('every Arabic plural has six forms', () => {
  expect(listMissingPluralKeys(ar, ['zero', 'one', 'two', 'few', 'many', 'other'])).toEqual([]);
});

test('every English plural has two forms', () => {
  expect(listMissingPluralKeys(en, ['one', 'other'])).toEqual([]);
});

test('no Arabic text has a middle dot, which reads as the digit zero', () => {
  expect(flattenTranslations(ar).filter(([, text]) => text.includes('·'))).toEqual([]);
});
