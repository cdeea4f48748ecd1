import { getCountries } from 'libphonenumber-js/max';
import { accept, reject, type Parsed } from './parsed.ts';

const EU = 'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK';
const EU_REGIONS_WITH_OWN_CODE = 'AX GF GP MF MQ RE YT';
const SEPA_OUTSIDE_EU = 'AD AL CH GB GI IS LI MC MD ME MK NO RS SM VA';

export const euCountries: ReadonlySet<string> = new Set(
  `${EU} ${EU_REGIONS_WITH_OWN_CODE}`.split(' '),
);

/** Our own list, because that of ibantools lacks the five countries admitted last. */
export const sepaIbanPrefixes: ReadonlySet<string> = new Set(`${EU} ${SEPA_OUTSIDE_EU}`.split(' '));

/** Every place where people live has a telephone code, so its list serves as ours. */
export const countries: readonly string[] = getCountries();

export function parseCountry(code: string): Parsed<string> {
  if (code === '') return reject('required');

  return countries.includes(code) ? accept(code) : reject('country_unknown');
}
