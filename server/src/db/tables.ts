import type {
  AccountState,
  CardState,
  Day,
  DeclineReason,
  FailureReason,
  KycState,
  Language,
  PhotoKind,
  PotColour,
  RefusalCode,
  TopupStatus,
  TransactionState,
  TransactionType,
} from '@pots/contract';
import type { Generated } from 'kysely';

/** The schema that the migrations build, as Kysely sees it. */
export interface Tables {
  logins: { id: string; email: string; passwordHash: string; language: Language; createdAt: Date };
  challenges: {
    id: string;
    email: string;
    language: Language;
    intent: ChallengeIntent;
    codeHash: string;
    tries: Generated<number>;
    createdAt: Date;
    expiresAt: Date;
    usedAt: Date | null;
  };
  sentCodes: { id: string; email: string; purpose: string; sentAt: Date };
  phones: {
    id: string;
    authUid: string;
    passcodeKey: string | null;
    biometricKey: string | null;
    badSignatures: Generated<number>;
    lastUsedTokenHash: string | null;
    createdAt: Date;
    revokedAt: Date | null;
  };
  refreshTokens: { hash: string; phoneId: string; parentHash: string | null; createdAt: Date };

  operators: {
    id: string;
    name: string;
    email: string;
    passwordHash: string;
    createdAt: Date;
    disabledAt: Date | null;
  };
  operatorInvitations: { tokenHash: string; invitedBy: string | null; expiresAt: Date };
  operatorSessions: { tokenHash: string; operatorId: string; expiresAt: Date };

  outgoingMail: DueWork & { id: string; recipient: string; subject: string; text: string };

  customers: PersonalDetails & {
    id: string;
    authUid: string;
    searchName: string;
    kycState: KycState;
    createdAt: Date;
  };
  deviceTokens: {
    id: string;
    customerId: string;
    phoneId: string;
    token: string;
    platform: 'ios' | 'android';
  };
  identitySubmissions: {
    id: string;
    customerId: string;
    attempt: number;
    details: PersonalDetails;
    termsVersion: string;
    submittedAt: Date;
    decision: 'approved' | 'rejected' | null;
    rejectionReason: Record<Language, string> | null;
    decidedBy: string | null;
    decidedAt: Date | null;
  };
  photos: {
    id: string;
    authUid: string;
    submissionId: string | null;
    kind: PhotoKind;
    sealedJpeg: Buffer;
    uploadedAt: Date;
  };

  accounts: {
    id: string;
    customerId: string;
    iban: string;
    state: Generated<AccountState>;
    revision: Generated<number>;
    spentDay: Day | null;
    spentCents: Generated<number>;
    owedCents: Generated<number>;
    owedSince: Day | null;
    openedAt: Date;
  };
  pots: {
    id: string;
    accountId: string;
    name: string;
    nameKey: string;
    colour: PotColour;
    targetCents: number | null;
    balanceCents: Generated<number>;
    isMain: boolean;
    sortOrder: number;
    createdAt: Date;
    archivedAt: Date | null;
  };
  transactions: {
    id: string;
    position: number;
    accountId: string;
    potId: string;
    amountCents: number;
    owedCents: number;
    type: TransactionType;
    state: TransactionState;
    counterpartyName: string | null;
    counterpartyIban: string | null;
    otherPotId: string | null;
    description: string;
    failureReason: FailureReason | null;
    idempotencyKey: string;
    createdAt: Date;
    bookedAt: Date | null;
  };
  namedTransactions: Tables['transactions'] & { potName: string; otherPotName: string | null };
  pendingPayments: DueWork & {
    id: string;
    accountId: string;
    potId: string;
    task: string;
    firstDueAt: Date;
  };
  entries: {
    id: string;
    accountId: string | null;
    transactionId: string | null;
    kind: string;
    createdAt: Date;
  };
  postings: {
    entryId: string;
    accountId: string | null;
    potId: string | null;
    amountCents: number;
    bookingDay: Day;
    valueDay: Day;
    book: string;
  };
  idempotencyKeys: {
    accountId: string;
    key: string;
    origin: 'customer' | 'bank';
    requestHash: string | null;
    transactionId: string | null;
    refusalCode: RefusalCode | null;
  };

  incomingTransfers: DueWork & {
    id: string;
    payeeIban: string;
    amountCents: number;
    receivedAt: Date;
    returnCode: 'AC01' | 'AC04' | null;
    returnedAt: Date | null;
  };
  topups: DueWork & {
    id: string;
    accountId: string;
    potId: string;
    amountCents: number;
    idempotencyKey: string;
    paymentId: string;
    checkoutUrl: string;
    status: TopupStatus;
    transactionId: string | null;
    createdAt: Date;
  };
  cards: DueWork & {
    id: string;
    position: Generated<number>;
    accountId: string;
    linkedPotId: string;
    state: CardState;
    delivery: Pick<PersonalDetails, 'street' | 'postcode' | 'city' | 'country'> & { name: string };
    last4: string | null;
    wrongTries: Generated<number>;
    orderedAt: Date;
    activatedAt: Date | null;
  };
  cardPayments: {
    accountId: string;
    paymentId: string;
    potId: string;
    holdId: string | null;
    settledCents: number;
    isClosed: boolean;
  };
  cardDeclines: {
    id: string;
    position: number;
    accountId: string;
    potId: string;
    merchantName: string | null;
    amountCents: number;
    reason: DeclineReason;
    shortCents: number;
    createdAt: Date;
  };
  claimedRequests: { requestId: string; accountId: string; transactionId: string };

  exceptions: {
    id: string;
    kind: string;
    reference: string;
    accountId: string | null;
    detail: string;
    unplaced: { amountCents: number; book: 'suspense' | 'ideal' | 'card' } | null;
    placedIn: string | null;
    createdAt: Date;
    resolvedAt: Date | null;
  };
  promotions: {
    id: string;
    title: string;
    body: string;
    startsAt: Date;
    endsAt: Date;
    state: 'draft' | 'published' | 'ended';
  };
  taskFailures: { task: string; message: string; times: number; lastAt: Date };
  auditLog: {
    position: Generated<number>;
    operatorId: string | null;
    action: string;
    customerId: string | null;
    detail: string;
    createdAt: Date;
  };

  interestRates: { id: string; annualPercent: string; capCents: number; validFrom: Day };
  interestAccruals: {
    accountId: string;
    date: Day;
    eligibleCents: number;
    accruedMilliCents: number;
  };
  interestPayouts: {
    accountId: string;
    month: Day;
    paidCents: number;
    carriedMilliCents: number;
    transactionId: string | null;
  };
  interestRuns: {
    position: Generated<number>;
    kind: 'accrual' | 'payout';
    /** The day that is accrued, or the first of the month on which interest is paid. */
    day: Day;
    lastAccountId: Generated<string>;
    accounts: Generated<number>;
    startedAt: Date;
    finishedAt: Date | null;
  };
}

/** A row that asks for work once `dueAt` has passed. */
export interface DueWork {
  dueAt: Date | null;
  attempts: Generated<number>;
}

export interface PersonalDetails {
  firstName: string;
  lastName: string;
  birthDate: Day;
  street: string;
  postcode: string;
  city: string;
  country: string;
  phone: string;
  residencyCountry: string;
  taxCountry: string;
}

/** What the right e-mailed code will do. */
export type ChallengeIntent =
  | { purpose: 'register'; passwordHash: string; isKnownAddress: boolean }
  | { purpose: 'log_in'; authUid: string }
  | { purpose: 'operator_join'; invitationHash: string; name: string; passwordHash: string }
  | { purpose: 'operator_log_in'; operatorId: string };
