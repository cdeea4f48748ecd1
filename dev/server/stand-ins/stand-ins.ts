import type { Providers } from '@pots/server/providers/providers.ts';
import { CardNetwork } from './card-network.ts';
import { IdealCheckout } from './ideal-checkout.ts';
import { OtherBank } from './other-bank.ts';
import type { Outside } from './outside.ts';
import { WebShop } from './web-shop.ts';

export interface StandIns {
  otherBank: OtherBank;
  checkout: IdealCheckout;
  cardNetwork: CardNetwork;
  shop: WebShop;
}

export function createStandIns(outside: Outside): StandIns {
  return {
    otherBank: new OtherBank(outside),
    checkout: new IdealCheckout(outside),
    cardNetwork: new CardNetwork(outside),
    shop: new WebShop(outside),
  };
}

export function asProviders({
  otherBank,
  checkout,
  cardNetwork,
  shop,
}: StandIns): Required<Providers> {
  return { clearing: otherBank, ideal: checkout, cardProcessor: cardNetwork, idealScheme: shop };
}
