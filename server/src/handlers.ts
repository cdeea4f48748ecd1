import { listTransactions } from './activity/pages.ts';
import { resolveKey } from './activity/resolve-key.ts';
import { getTransaction } from './activity/transactions.ts';
import { setBiometricKey, setPasscodeKey } from './auth/keys.ts';
import { logOut, refresh } from './auth/phones.ts';
import { confirmCode, logIn, register, resendCode } from './auth/sign-in.ts';
import { activateCard } from './cards/activate-card.ts';
import { blockCard, freezeCard, linkCard } from './cards/card-controls.ts';
import { repay } from './cards/debts.ts';
import { orderCard } from './cards/order-card.ts';
import type { Handlers } from './http/handler.ts';
import { cancelIdealRequest, getIdealRequest, payIdealRequest } from './ideal/requests.ts';
import { submitIdentity, uploadPhoto } from './onboarding/application.ts';
import { profile } from './onboarding/profile.ts';
import { createPot, deletePot, updatePot } from './pots/edit-pots.ts';
import { move } from './pots/move.ts';
import { overview } from './pots/overview.ts';
import { createTopup, getTopup } from './topups/topups.ts';
import { transfer } from './transfers/transfer.ts';

/** The code behind each endpoint of the contract. */
export const handlers: Handlers = {
  register,
  logIn,
  resendCode,
  confirmCode,
  refresh,
  logOut,
  setPasscodeKey,
  setBiometricKey,

  profile,
  uploadPhoto,
  submitIdentity,

  overview,
  createPot,
  updatePot,
  deletePot,
  move,

  transfer,

  createTopup,
  getTopup,

  orderCard,
  activateCard,
  freezeCard,
  linkCard,
  blockCard,
  repay,

  getIdealRequest,
  payIdealRequest,
  cancelIdealRequest,

  listTransactions,
  getTransaction,
  resolveKey,
};
