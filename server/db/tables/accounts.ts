import type { ColumnType, Generated, Selectable } from 'kysely';
import type { Language } from '../../../domain/limits';

interface UsersTable {
  id: Generated<string>;
  email: string;
  language: Language;
  notifyAutoRecharge: Generated<boolean>;
  notifyService: Generated<boolean>;
  pushToken: string | null;
  /** The session that registered `pushToken`. Ending it clears the token. */
  pushSessionId: string | null;
  createdAt: Date;
}

/** Written by rate-limiter-flexible, which fixes the names and order of the columns. */
interface RateLimitsTable {
  key: string;
  points: number;
  /** Milliseconds since the epoch, on the system clock. */
  expire: number | null;
}

/** The latest code that each client requested for an address. */
interface SignInCodesTable {
  emailHash: string;
  clientHash: string;
  sequence: Generated<number>;
  codeHash: string;
  attemptCount: number;
  expiresAt: Date;
}

/** One sign-in on one device. */
interface SessionsTable {
  id: Generated<string>;
  userId: string;
  /** Hash of the suffix that all refresh tokens of this session share. */
  familyHash: string;
  refreshTokenHash: string;
  /** Derives the current refresh token from its predecessor. */
  rotationSalt: string;
  createdAt: Date;
  expiresAt: Date;
}

interface AccessTokensTable {
  tokenHash: string;
  sessionId: string;
  /** Copied from the session, which saves a join on every request. */
  userId: string;
  expiresAt: Date;
}

/** `credentialId` and `publicKey` are base64url. */
export interface PasskeyCredential {
  credentialId: string;
  publicKey: string;
  signatureCount: number;
  isSynced: boolean;
}

interface PasskeysTable extends PasskeyCredential {
  id: Generated<string>;
  userId: string;
  createdAt: Date;
  lastUsedAt: Date | null;
}

export type PasskeyPurpose = 'authentication' | 'registration';

/** One visit to the passkey page, from the app's request to the exchange of the hand-off code. */
interface PasskeyFlowsTable {
  tokenHash: string;
  purpose: PasskeyPurpose;
  /** For `authentication`, null until an assertion is verified. */
  userId: string | null;
  language: Language;
  redirectUri: string;
  state: string;
  /** PKCE, method S256. */
  codeChallenge: string;
  /** The WebAuthn challenge that has yet to be answered. */
  challenge: string | null;
  /** A verified registration that the app has yet to confirm. */
  credential: ColumnType<PasskeyCredential | null, never, string | null>;
  handoffCodeHash: string | null;
  expiresAt: Date;
}

interface PaymentMethodsTable {
  id: Generated<string>;
  sequence: Generated<number>;
  userId: string;
  gatewayMethodId: string;
  brand: string;
  last4: string;
  expiryMonth: number;
  expiryYear: number;
  isDefault: boolean;
  createdAt: Date;
  /** null once the expiry reminder is sent. */
  reminderDueAt: Date | null;
}

/** A zero-amount payment with no final status. It outlives its account, as it can still succeed. */
interface PaymentMethodSetupsTable {
  paymentId: string;
  userId: string | null;
  createdAt: Date;
  nextAttemptAt: Date;
}

/** Saved methods that the gateway has yet to delete. */
interface GatewayMethodDeletionsTable {
  gatewayMethodId: string;
  createdAt: Date;
  nextAttemptAt: Date;
}

export interface AccountTables {
  users: UsersTable;
  rateLimits: RateLimitsTable;
  signInCodes: SignInCodesTable;
  sessions: SessionsTable;
  accessTokens: AccessTokensTable;
  passkeys: PasskeysTable;
  passkeyFlows: PasskeyFlowsTable;
  paymentMethods: PaymentMethodsTable;
  paymentMethodSetups: PaymentMethodSetupsTable;
  gatewayMethodDeletions: GatewayMethodDeletionsTable;
}

export type UserRow = Selectable<UsersTable>;
export type SessionRow = Selectable<SessionsTable>;
export type PasskeyRow = Selectable<PasskeysTable>;
export type PasskeyFlowRow = Selectable<PasskeyFlowsTable>;
export type PaymentMethodRow = Selectable<PaymentMethodsTable>;
export type PaymentMethodSetupRow = Selectable<PaymentMethodSetupsTable>;
