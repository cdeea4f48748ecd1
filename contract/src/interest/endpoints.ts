import { z } from 'zod';
import { daySchema } from '../day.ts';
import type { EndpointTable } from '../endpoint.ts';
import { cents, id, nothing } from '../fields.ts';
import { potColours } from '../pots/endpoints.ts';

const milliCents = z.int();
/** A month goes by its first day. */
const month = daySchema.refine((day) => /^[12].*-01$/u.test(day), 'must be the first of a month');

const interestSchema = z.object({
  /** Newest first, so those that are announced lead. */
  rates: z.array(
    z.object({ id, annualPercent: z.string(), capCents: cents, validFrom: daySchema }),
  ),
  /** Newest first, by the month in which the interest was earned. */
  payouts: z.array(z.object({ month, paidCents: cents })),
});
export type Interest = z.output<typeof interestSchema>;

const interestMonthSchema = z.object({
  days: z.array(
    z.object({
      date: daySchema,
      eligibleCents: cents,
      annualPercent: z.string(),
      accruedMilliCents: milliCents,
    }),
  ),
  /** Together exactly what the days add up to. */
  pots: z.array(
    z.object({ id, name: z.string(), colour: z.enum(potColours), accruedMilliCents: milliCents }),
  ),
  /** The fraction of a cent that the month before left. */
  carriedInMilliCents: milliCents,
  /** Null until the month has been paid out. */
  payout: z
    .object({ paidCents: cents, carriedMilliCents: milliCents, paidInTransactionId: id.nullable() })
    .nullable(),
});
export type InterestMonth = z.output<typeof interestMonthSchema>;

export const interestEndpoints = {
  interest: {
    summary: 'The rate history with announced changes, and the interest paid by month.',
    method: 'GET',
    path: '/interest',
    access: 'accountHolder',
    input: nothing,
    output: interestSchema,
    refusals: [],
  },
  interestMonth: {
    summary: "One month's interest, by day and by pot.",
    method: 'GET',
    path: '/interest/:month',
    access: 'accountHolder',
    input: z.strictObject({ month }),
    output: interestMonthSchema,
    refusals: [],
  },
} as const satisfies EndpointTable;
