import { z } from 'zod';
import { daySchema } from '../day.ts';
import type { EndpointTable } from '../endpoint.ts';
import { id, instant, nothing, ruled, valueOrIssue } from '../fields.ts';
import { parseBirthDate } from '../rules/birth-date.ts';
import { parseCountry } from '../rules/countries.ts';
import { parsePhone } from '../rules/phone.ts';
import { parsePostcode } from '../rules/postcode.ts';
import { parseName } from '../rules/text.ts';

/** Change it together with the text of the terms in the app. */
export const TERMS_VERSION = '2027-01';

export const photoKinds = ['document', 'selfie'] as const;
export type PhotoKind = (typeof photoKinds)[number];

const customerSchema = z.object({
  id,
  firstName: z.string(),
  lastName: z.string(),
  birthDate: daySchema,
  street: z.string(),
  postcode: z.string(),
  city: z.string(),
  country: z.string(),
  phone: z.string(),
  residencyCountry: z.string(),
  taxCountry: z.string(),
  kycState: z.enum(['pending_review', 'approved', 'rejected']),
  rejectionReason: z.string().nullable(),
  canResubmit: z.boolean(),
  createdAt: instant,
});
export type Customer = z.output<typeof customerSchema>;
export type KycState = Customer['kycState'];

const profileSchema = z.object({
  authUid: id,
  email: z.string(),
  /** Null until the identity check has been submitted. */
  customer: customerSchema.nullable(),
  /** The photos that wait for the next submission. */
  uploadedPhotos: z.array(z.enum(photoKinds)),
});
export type Profile = z.output<typeof profileSchema>;

const submission = z
  .strictObject({
    firstName: ruled(parseName),
    lastName: ruled(parseName),
    birthDate: ruled(parseBirthDate),
    street: ruled(parseName),
    postcode: z.string(),
    city: ruled(parseName),
    country: ruled(parseCountry),
    phone: ruled(parsePhone),
    residencyCountry: ruled(parseCountry),
    taxCountry: ruled(parseCountry),
    termsVersion: z.string(),
  })
  .transform((details, context) => ({
    ...details,
    postcode: valueOrIssue(parsePostcode(details.postcode, details.country), context, ['postcode']),
  }));

export const onboardingEndpoints = {
  profile: {
    summary: 'Who is signed in, and how far their identity check is.',
    method: 'GET',
    path: '/profile',
    access: 'signedIn',
    input: nothing,
    output: profileSchema,
    refusals: [],
  },
  uploadPhoto: {
    summary: 'Keep a photo for the next submission, in place of an earlier one of its kind.',
    method: 'PUT',
    path: '/onboarding/photos/:kind',
    access: 'signedIn',
    input: z.strictObject({ kind: z.enum(photoKinds), photo: z.instanceof(Uint8Array) }),
    uploadField: 'photo',
    output: profileSchema,
    refusals: ['photo_unreadable', 'photo_too_large', 'already_submitted'],
  },
  submitIdentity: {
    summary: 'Submit the details and the uploaded photos for review, and accept the terms.',
    method: 'POST',
    path: '/onboarding/submissions',
    access: 'signedIn',
    input: submission,
    output: profileSchema,
    refusals: ['too_young', 'terms_outdated', 'photos_missing', 'already_submitted'],
  },
} as const satisfies EndpointTable;
