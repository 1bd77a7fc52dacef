import { zErrorCode } from '@/api/zod.gen';

import { en } from './en';
import { fr } from './fr';
import './i18n';
import { translateError } from './translate-error';

function flattenEntries(node: unknown, path = ''): [string, string][] {
  if (typeof node === 'string') return [[path, node]];
  return Object.entries(node as object).flatMap(([key, child]) =>
    flattenEntries(child, path ? `${path}.${key}` : key),
  );
}

/** `count` is left out, because a singular form can spell the number. */
function listPlaceholders(text = ''): string {
  const names = [...text.matchAll(/{{\s*(\w+)/g)].map(([, name]) => name);
  return [...new Set(names)]
    .filter((name) => name !== 'count')
    .sort()
    .join();
}

const french = new Map(flattenEntries(fr));
const english = new Map(flattenEntries(en));
const translatedCodes = Object.values(fr).flatMap(({ errors }) => Object.keys(errors));

function findFrenchKeys(predicate: (text: string, key: string) => boolean): string[] {
  return [...french].filter(([key, text]) => predicate(text, key)).map(([key]) => key);
}

describe('catalogues', () => {
  test('French and English have the same keys', () => {
    expect([...english.keys()].sort()).toEqual([...french.keys()].sort());
  });

  test('French and English have the same placeholders', () => {
    expect(
      findFrenchKeys((text, key) => listPlaceholders(text) !== listPlaceholders(english.get(key))),
    ).toEqual([]);
  });

  test('French uses typographic apostrophes and non-breaking spaces around punctuation', () => {
    expect(findFrenchKeys((text) => /'| [:;!?»]|« /.test(text))).toEqual([]);
  });

  test('every error code of the server has a translation', () => {
    expect(zErrorCode.options.filter((code) => !translatedCodes.includes(code))).toEqual([]);
  });

  test('no error code is translated in two namespaces', () => {
    expect(translatedCodes.filter((code, index) => translatedCodes.indexOf(code) < index)).toEqual(
      [],
    );
  });
});

describe('translateError', () => {
  test('finds a code in a feature namespace and interpolates its details', () => {
    const error = { code: 'code_incorrect', details: { count: 4 } };
    expect(translateError(error, 'en')).toBe('Incorrect code. Attempts left: 4.');
  });

  test('rounds a retry delay up to whole minutes', () => {
    const error = { code: 'rate_limited', details: { retryAfterSeconds: 61 } };
    expect(translateError(error, 'fr')).toBe('Limite atteinte. Réessayez dans 2\u00A0min.');
  });

  test.each([new Error('Request failed'), { code: 'from_a_newer_server' }, null, 'text'])(
    'gives the generic message for %j',
    (error) => {
      expect(translateError(error, 'fr')).toBe(fr.common.errors.unknown);
    },
  );
});
