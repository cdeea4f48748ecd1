import { accept, reject, type Parsed } from './parsed.ts';
import { tidy } from './text.ts';

const DUTCH = /^(?:NL-?)?([1-9]\d{3})[ -]?([A-Z]{2})$/u;
const FOREIGN = /^[A-Z\d][A-Z\d -]{1,10}$/u;

export function parsePostcode(text: string, country: string = 'NL'): Parsed<string> {
  const postcode = tidy(text).toUpperCase();
  if (postcode === '') return reject('required');

  if (country === 'NL' && DUTCH.test(postcode)) return accept(postcode.replace(DUTCH, '$1 $2'));
  if (country !== 'NL' && FOREIGN.test(postcode)) return accept(postcode);

  return reject('postcode_invalid');
}
