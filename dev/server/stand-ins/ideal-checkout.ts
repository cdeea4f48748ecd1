import { randomUUID } from 'node:crypto';
import type {
  IdealAmount,
  IdealPayment,
  IdealProvider,
} from '@pots/server/providers/ideal-provider.ts';
import type { Outside, OutsideTables } from './outside.ts';

export type CheckoutRecord = OutsideTables['idealPayments'];

/** Stands in for the provider that collects top-ups through iDEAL. */
export class IdealCheckout implements IdealProvider {
  /** While slow, it reports every payment as still open. */
  mode: 'normal' | 'slow' | 'down' = 'normal';

  readonly #outside: Outside;

  constructor(outside: Outside) {
    this.#outside = outside;
  }

  async createPayment(
    amount: IdealAmount,
    redirectUrl: string,
    webhookUrl: string,
  ): Promise<IdealPayment & { checkoutUrl: string }> {
    this.#failWhenDown();

    const payment = { id: `tr_${randomUUID()}`, status: 'open', amount } as const;
    await this.#outside.db
      .insertInto('idealPayments')
      .values({ ...payment, redirectUrl, webhookUrl })
      .execute();

    return { ...payment, checkoutUrl: `${this.#outside.sandboxUrl}/checkout/${payment.id}` };
  }

  async getPayment(id: string): Promise<IdealPayment & { method: 'ideal' }> {
    this.#failWhenDown();

    const { status, amount } = await this.find(id);

    return { id, status: this.mode === 'slow' ? 'open' : status, amount, method: 'ideal' };
  }

  find(id: string): Promise<CheckoutRecord> {
    return this.#outside.db
      .selectFrom('idealPayments')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
  }

  /** Changes a record, and tells nobody. */
  async record(id: string, change: Partial<Omit<IdealPayment, 'id'>>): Promise<void> {
    await this.#outside.db.updateTable('idealPayments').set(change).where('id', '=', id).execute();
  }

  async sendWebhook(id: string): Promise<void> {
    const { webhookUrl } = await this.find(id);

    await fetch(webhookUrl, { method: 'POST', body: new URLSearchParams({ id }) });
  }

  async finish(id: string, status: IdealPayment['status']): Promise<void> {
    await this.record(id, { status });
    await this.sendWebhook(id);
  }

  #failWhenDown(): void {
    if (this.mode === 'down') throw new Error('The iDEAL provider is down');
  }
}
