import { randomUUID } from 'node:crypto';
import {
  limits,
  photoKinds,
  type Client,
  type Input,
  type Overview,
  type Pot,
  type Topup,
  type Transaction,
} from '@pots/contract';
import { sampleDetails, samplePicture } from './samples.ts';
import type { TestPhone } from './test-phone.ts';

export interface Credentials {
  email: string;
  password: string;
}

/** A money action gets a new key unless the test names one. */
type Keyless<Request> = Omit<Request, 'idempotencyKey'> & { idempotencyKey?: string };

/** A customer with a phone. What has no shorthand here is on `api`. */
export class TestCustomer implements Credentials {
  readonly email: string;
  readonly password: string;
  readonly phone: TestPhone;
  readonly api: Client;

  constructor({ email, password }: Credentials, phone: TestPhone) {
    this.email = email;
    this.password = password;
    this.phone = phone;
    this.api = phone.api;
  }

  async uploadPhotos(): Promise<void> {
    const photo = await samplePicture().jpeg().toBuffer();

    for (const kind of photoKinds) await this.api.uploadPhoto({ kind, photo });
  }

  async submitIdentity(details?: Partial<Input<'submitIdentity'>>): Promise<void> {
    await this.uploadPhotos();
    await this.api.submitIdentity({ ...sampleDetails, ...details });
  }

  overview(): Promise<Overview> {
    return this.api.overview();
  }

  async mainPot(): Promise<Pot> {
    const main = (await this.overview()).pots.find(({ isMain }) => isMain);
    if (!main) throw new Error('The account has no main pot');

    return main;
  }

  /** Each pot's balance, by its name. */
  async balances(): Promise<Record<string, number>> {
    const { pots } = await this.overview();

    return Object.fromEntries(pots.map((pot) => [pot.name, pot.balanceCents]));
  }

  createPot(pot: Input<'createPot'>): Promise<Pot> {
    return this.api.createPot(pot);
  }

  async move({
    idempotencyKey = randomUUID(),
    ...move
  }: Keyless<Input<'move'>>): Promise<Transaction> {
    const receipt = await this.api.move({ ...move, idempotencyKey });

    return receipt.transaction;
  }

  /** A wrong passcode is signed with and sent, as a thief's client would. */
  async transfer({
    idempotencyKey = randomUUID(),
    passcode,
    ...transfer
  }: Keyless<Input<'transfer'>> & { passcode?: string }): Promise<Transaction> {
    const receipt = await this.api.transfer(
      { ...transfer, idempotencyKey },
      this.phone.key(passcode),
    );

    return receipt.transaction;
  }

  /** With the id that the provider knows it by. */
  async startTopup({
    idempotencyKey = randomUUID(),
    ...request
  }: Keyless<Input<'createTopup'>>): Promise<Topup & { paymentId: string }> {
    const topup = await this.api.createTopup({ ...request, idempotencyKey });

    return { ...topup, paymentId: topup.checkoutUrl.replace(/.*\//u, '') };
  }

  /** Every page, newest first. */
  async transactions(
    filter?: Pick<Input<'listTransactions'>, 'potId' | 'type'>,
  ): Promise<Transaction[]> {
    const all: Transaction[] = [];
    let cursor: string | undefined;

    do {
      const page = await this.api.listTransactions({ ...filter, cursor, limit: limits.pageRows });
      all.push(...page.transactions);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);

    return all;
  }
}
