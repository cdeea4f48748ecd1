import { expect, test } from 'vitest';
import { dayOf, daySchema } from '../day.ts';
import { isAdult, parseBirthDate } from './birth-date.ts';
import { parseCode, parseEmail, parsePassword } from './credentials.ts';
import type { Parsed } from './parsed.ts';
import { parsePhone } from './phone.ts';
import { parsePostcode } from './postcode.ts';
import { parseDescription, parseName, parsePotName, potNameKey, salvageText } from './text.ts';

const read = (parsed: Parsed<string>) => (parsed.ok ? parsed.value : parsed.reason);

test.for([
  ['\u202D06-12345678\u202C', '+31612345678'],
  ['0031 6 12345678', '+31612345678'],
  ['+31 (0)6 12345678', '+31612345678'],
  ['+49 1512 3456789', '+4915123456789'],
  ['+1 213 373 4253', 'phone_outside_eu'],
  ['12345', 'phone_invalid'],
  ['0900 8844', 'phone_invalid'],
  ['030 123 4567', '+31301234567'],
  ['06-1234567', 'phone_invalid'],
  ['06-123456789', 'phone_invalid'],
] as const)('phone number "%s" gives %s', ([text, result]) => {
  expect(read(parsePhone(text))).toBe(result);
});

test.for([
  ['1234ab', 'NL', '1234 AB'],
  [' 1234  Ab ', 'NL', '1234 AB'],
  ['0123 AB', 'NL', 'postcode_invalid'],
  ['10115', 'NL', 'postcode_invalid'],
  ['10115', 'DE', '10115'],
] as const)('postcode "%s" in %s gives %s', ([text, country, result]) => {
  expect(read(parsePostcode(text, country))).toBe(result);
});

test.for([
  ['1-2-1990', '1990-02-01'],
  ['01/02/1990', '1990-02-01'],
  ['1990-02-01', '1990-02-01'],
  ['01021990', '1990-02-01'],
  ['1-2-90', 'date_short_year'],
  ['29-2-1990', 'date_invalid'],
  ['2/13/1990', 'date_invalid'],
  ['1-2-1090', 'date_invalid'],
] as const)('birth date "%s" gives %s', ([text, result]) => {
  expect(read(parseBirthDate(text))).toBe(result);
});

test('someone is an adult from midnight in Amsterdam on their 18th birthday', () => {
  const born = daySchema.parse('2009-07-01');

  expect(isAdult(born, dayOf(new Date('2027-06-30T21:59:59Z')))).toBe(false);
  expect(isAdult(born, dayOf(new Date('2027-06-30T22:00:00Z')))).toBe(true);
});

test.for(["Zoë van 't Hoff", 'Nguyễn', 'Ó Briain', '<script>', '=1+1'])(
  'the name "%s" is kept as typed',
  (name) => {
    expect(read(parseName(name))).toBe(name);
  },
);

test.for([
  [' holiday ', 'holiday'],
  ['Cafe\u0301', 'Café'],
  ['👨‍👩‍👧 Family', '👨‍👩‍👧 Family'],
  ['🏖'.repeat(30), '🏖'.repeat(30)],
  ['x'.repeat(31), 'pot_name_too_long'],
  ['a\u0000b', 'forbidden_character'],
  ['a\uD800', 'forbidden_character'],
  ['\u200B\u200D ', 'required'],
] as const)('pot name %j gives %j', ([text, result]) => {
  expect(read(parsePotName(text))).toBe(result);
});

test('pot names are compared without case and invisible marks', () => {
  expect(potNameKey('Trip ✈\uFE0F')).toBe(potNameKey('Trip ✈'));
  expect(potNameKey('STRASSE É')).toBe(potNameKey('straße é'));
});

test('a description may be empty, and pasted lines become one', () => {
  expect(read(parseDescription(' '))).toBe('');
  expect(read(parseDescription('Rent\r\nJanuary'))).toBe('Rent January');
  expect(read(parseDescription('x'.repeat(141)))).toBe('description_too_long');
});

test('text that may not be refused is cleaned and cut', () => {
  expect(salvageText('a\u0000b\uD800🏖🏖🏖', 5)).toBe('a b 🏖');
});

test('an e-mail address is trimmed and loses its case', () => {
  expect(read(parseEmail(' Anna@Example.COM\n'))).toBe('anna@example.com');
  expect(read(parseEmail('anna@example.com\nBcc: x@example.com'))).toBe('email_invalid');
});

test('a password has 10 to 256 characters, spaces included', () => {
  expect(read(parsePassword(' 12345678 '))).toBe(' 12345678 ');
  expect(read(parsePassword('123456789'))).toBe('password_too_short');
  expect(read(parsePassword('x'.repeat(257)))).toBe('password_too_long');
});

test('a pasted code may hold spaces', () => {
  expect(read(parseCode(' 012 345\n'))).toBe('012345');
  expect(read(parseCode('01234'))).toBe('code_invalid');
});
