import { dayOf, type Day } from '@pots/contract';
import type { Spending } from '../account.ts';

export function spendingWith(
  { spentDay, spentCents }: Spending,
  amountCents: number,
  today: Day,
): Spending {
  // "Or later": just before midnight, another server's clock may already be in tomorrow.
  const isSameDay = spentDay !== null && spentDay >= today;

  return isSameDay
    ? { spentDay, spentCents: spentCents + amountCents }
    : { spentDay: today, spentCents: amountCents };
}

export function spendingWithout(
  { spentDay, spentCents }: Spending,
  amountCents: number,
  spentAt: string,
): Spending {
  const wasCounted = dayOf(new Date(spentAt)) === spentDay;

  return { spentDay, spentCents: wasCounted ? spentCents - amountCents : spentCents };
}
