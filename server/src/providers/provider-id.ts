import { z } from 'zod';

/** An id that a provider made up: at most 100 visible ASCII characters. */
export const providerId = z.string().regex(/^[!-~]{1,100}$/u);
