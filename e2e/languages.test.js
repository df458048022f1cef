import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { REASONS } from '#core/reasons/index.js';
import { ROOT_DIR } from './testing/places.js';
import { TRANSLATIONS } from './testing/strings.js';

const entriesOf = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : entriesOf(value, `${prefix}${key}.`),
  );

const textsOf = ({ language: _about, ...strings }) => new Map(entriesOf(strings));
const placeholdersIn = (text) => [...new Set(text.match(/%\{\w+\}/g))].sort().join();

const english = textsOf(TRANSLATIONS.en);

for (const [language, strings] of Object.entries(TRANSLATIONS).filter(([one]) => one !== 'en')) {
  const texts = textsOf(strings);

  test(`${language} has the same keys as English`, () => {
    const missing = [...english.keys()].filter((key) => !texts.has(key));
    const extra = [...texts.keys()].filter((key) => !english.has(key));
    assert.deepEqual({ missing, extra }, { missing: [], extra: [] });
    assert.deepEqual(Object.keys(strings.language), Object.keys(TRANSLATIONS.en.language));
  });

  test(`${language} has the same placeholders as English`, () => {
    const differing = [...texts].filter(
      ([key, text]) => placeholdersIn(text) !== placeholdersIn(english.get(key) ?? text),
    );
    assert.deepEqual(differing, []);
  });
}

test('every reason in core has an Arabic text', () => {
  const isArabic = (code) => /\p{Script=Arabic}/u.test(TRANSLATIONS.ar.errors[code]);
  assert.deepEqual(
    Object.keys(REASONS).filter((code) => !isArabic(code)),
    [],
  );
});

test('every key that the code spells out has a text', () => {
  const sources = ['app/src', 'core'].flatMap((folder) =>
    readdirSync(join(ROOT_DIR, folder), { recursive: true })
      .filter((path) => path.endsWith('.js'))
      .map((path) => readFileSync(join(ROOT_DIR, folder, path), 'utf8')),
  );
  const keys = [...sources.join().matchAll(/\bt\('([\w.]+)'/g)].map(([, key]) => key);
  assert(keys.includes('common.save'));
  assert.deepEqual(
    keys.filter((key) => !english.has(key)),
    [],
  );
});
