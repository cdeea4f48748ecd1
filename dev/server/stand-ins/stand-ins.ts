import type { Providers } from '@pots/server/providers/providers.ts';
import { IdealCheckout } from './ideal-checkout.ts';
import { OtherBank } from './other-bank.ts';
import type { Outside } from './outside.ts';

export interface StandIns {
  otherBank: OtherBank;
  checkout: IdealCheckout;
}

export function createStandIns(outside: Outside): StandIns {
  return { otherBank: new OtherBank(outside), checkout: new IdealCheckout(outside) };
}

export function asProviders({ otherBank, checkout }: StandIns): Required<Providers> {
  return { clearing: otherBank, ideal: checkout };
}
