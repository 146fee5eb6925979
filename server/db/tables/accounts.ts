import type { Generated, Selectable } from 'kysely';
import type { Language } from '../../../domain/limits';

interface UsersTable {
  id: Generated<string>;
  email: string;
  language: Language;
  notifyAutoRecharge: Generated<boolean>;
  notifyService: Generated<boolean>;
  pushToken: string | null;
  createdAt: Date;
}

interface PaymentMethodsTable {
  id: Generated<string>;
  userId: string;
  gatewayMethodId: string;
  brand: string;
  last4: string;
  expiryMonth: number;
  expiryYear: number;
  isDefault: boolean;
  createdAt: Date;
}

export interface AccountTables {
  users: UsersTable;
  paymentMethods: PaymentMethodsTable;
}

export type PaymentMethodRow = Selectable<PaymentMethodsTable>;
