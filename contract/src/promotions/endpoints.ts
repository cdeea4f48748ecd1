import { z } from 'zod';
import type { EndpointTable } from '../endpoint.ts';
import { id, instant, nothing } from '../fields.ts';

const promotionSchema = z.object({
  id,
  title: z.string(),
  body: z.string(),
  startsAt: instant,
  endsAt: instant,
});
export type Promotion = z.output<typeof promotionSchema>;

export const promotionEndpoints = {
  promotions: {
    summary: "The promotions that are running, and the bank's time, by which they end.",
    method: 'GET',
    path: '/promotions',
    access: 'accountHolder',
    input: nothing,
    output: z.object({ now: instant, promotions: z.array(promotionSchema) }),
    refusals: [],
  },
} as const satisfies EndpointTable;
