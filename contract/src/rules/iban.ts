import { validateIBAN, ValidationErrorsIBAN as Fault } from 'ibantools';
import { sepaIbanPrefixes } from './countries.ts';
import { accept, reject, type Parsed } from './parsed.ts';
import { tidy } from './text.ts';

/** Reads a SEPA IBAN, however it is spaced, into its compact form. */
export function parseIban(text: string): Parsed<string> {
  const iban = tidy(text)
    .toUpperCase()
    .replace(/[ .:\p{Pd}]/gu, '')
    .replace(/^IBAN/u, '');
  if (iban === '') return reject('required');

  const faults = new Set(validateIBAN(iban).errorCodes);

  if (faults.has(Fault.NoIBANCountry)) return reject('iban_malformed');
  if (faults.has(Fault.WrongBBANLength)) return reject('iban_wrong_length');
  if (faults.has(Fault.WrongBBANFormat) || faults.has(Fault.ChecksumNotNumber)) {
    return reject('iban_malformed');
  }
  if (faults.size > 0) return reject('iban_wrong_checksum');
  if (!sepaIbanPrefixes.has(iban.slice(0, 2))) return reject('iban_outside_sepa');

  return accept(iban);
}

/** Writes an IBAN in groups of four, for people. */
export function formatIban(iban: string): string {
  return iban.replace(/.{4}(?=.)/gu, '$& ');
}
