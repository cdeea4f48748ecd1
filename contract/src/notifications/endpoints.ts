import { z } from 'zod';
import type { EndpointTable } from '../endpoint.ts';
import { nothing } from '../fields.ts';

export const notificationEndpoints = {
  registerDevice: {
    summary: "Keep this phone's push token. It is taken from whoever had it before.",
    method: 'POST',
    path: '/devices',
    access: 'accountHolder',
    input: z.strictObject({
      token: z.string().regex(/^[!-~]{1,1000}$/u),
      platform: z.enum(['ios', 'android']),
    }),
    output: nothing,
    refusals: [],
  },
  forgetDevice: {
    summary: "Remove this phone's push token.",
    method: 'DELETE',
    path: '/devices',
    access: 'accountHolder',
    input: nothing,
    output: nothing,
    refusals: [],
  },
} as const satisfies EndpointTable;
