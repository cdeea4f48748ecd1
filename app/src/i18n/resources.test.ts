import { expect, test } from '@jest/globals';
import { namespaces } from './resources.ts';

/** The texts, with each reduced to the values that it fills in. */
function placeholders(texts: object) {
  return JSON.stringify(
    texts,
    (_key, value) =>
      typeof value === 'string' ? (value.match(/\{\{\w+\}\}/gu) ?? []).sort().join() : value,
    1,
  );
}

test.each(Object.entries(namespaces))(
  'Dutch fills in the same values as English in %s',
  (_name, { en, nl }) => {
    expect(placeholders(nl)).toBe(placeholders(en));
  },
);
