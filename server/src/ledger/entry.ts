/** The bank's side of the books. These store no balance, so no payment queues on them. */
export type BankBook =
  /** Left a pot, and has not reached its payee yet. */
  | 'in_flight'
  | 'clearing'
  /** Transfers between two of our customers. It is zero once both halves are booked. */
  | 'between_customers'
  | 'ideal'
  | 'card'
  | 'interest'
  /** What a customer's card payments took beyond what their pots held. */
  | 'owed'
  /** Arrived, and belongs to no customer. */
  | 'suspense';

export type Place = BankBook | { id: string };

export interface Posting {
  book: BankBook | 'pot';
  potId: string | null;
  amountCents: number;
}

/** The postings of one movement. They sum to zero. */
export type Entry = Posting[];

export function entry(amountCents: number, { from, to }: { from: Place; to: Place }): Entry {
  return [posting(from, -amountCents), posting(to, amountCents)];
}

/** An entry with more than two sides. Those of zero cents are left out. */
export function splitEntry(sides: [place: Place, amountCents: number][]): Entry {
  return sides.filter(([, cents]) => cents !== 0).map((side) => posting(...side));
}

function posting(place: Place, amountCents: number): Posting {
  return typeof place === 'string'
    ? { book: place, potId: null, amountCents }
    : { book: 'pot', potId: place.id, amountCents };
}
