import { expect, test } from 'vitest';
import { parseIdealLink } from './link.ts';

test.for([
  'pots://ideal/ab_12-C',
  ' Pots://ideal/ab_12-C\n',
  'pots://ideal/ab_12-C?amount=1&returnUrl=https://elsewhere.example',
  'https://pay.example/ideal/ab_12-C/',
  'Can you pay this? <pots://ideal/ab_12-C>. Thanks!',
])('%j names its request and nothing more', (text) => {
  expect(parseIdealLink(text)).toEqual({ ok: true, value: 'ab_12-C' });
});

test.for([
  'pots://topup-return',
  'pots://ideal/',
  'https://shop.example',
  `pots://ideal/${'a'.repeat(101)}`,
])('%j is no payment link', (text) => {
  expect(parseIdealLink(text)).toEqual({ ok: false, reason: 'ideal_link_invalid' });
});
