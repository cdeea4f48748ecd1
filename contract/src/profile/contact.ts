import { z } from 'zod';
import { ruled, valueOrIssue } from '../fields.ts';
import { parseCountry } from '../rules/countries.ts';
import { parsePhone } from '../rules/phone.ts';
import { parsePostcode } from '../rules/postcode.ts';
import { parseName } from '../rules/text.ts';

/** Address and phone number. A schema that extends this ends in `.transform(readPostcode)`. */
export const contactFields = z.strictObject({
  street: ruled(parseName),
  postcode: z.string(),
  city: ruled(parseName),
  country: ruled(parseCountry),
  phone: ruled(parsePhone),
});

export function readPostcode<Address extends { postcode: string; country: string }>(
  address: Address,
  context: z.RefinementCtx,
): Address {
  const postcode = parsePostcode(address.postcode, address.country);

  return { ...address, postcode: valueOrIssue(postcode, context, ['postcode']) };
}
