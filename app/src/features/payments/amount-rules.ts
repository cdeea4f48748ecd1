import { parseAmount, type RefusalCode } from '@pots/contract';
import type { Checked } from '../../ui/form.tsx';

/** Reads an amount, and foresees each refusal that the server has for one above a ceiling. */
export function parseAmountWithin(
  text: string,
  ceilingsCents: { [Code in RefusalCode]?: number },
): Checked<number> {
  const amount = parseAmount(text);
  if (!amount.ok) return amount;

  const exceeded = Object.entries(ceilingsCents).find(([, cents]) => amount.value > cents);

  return exceeded ? { ok: false, reason: exceeded[0] as RefusalCode } : amount;
}
