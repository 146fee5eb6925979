import { registerAccountRoutes } from './account/accountRoutes';
import { registerAuthRoutes } from './auth/authRoutes';
import { registerPasskeyPageRoutes } from './auth/passkeys/pageRoutes';
import { registerPasskeyRoutes } from './auth/passkeys/passkeyRoutes';
import { authPruneTask } from './auth/pruneTask';
import { registerRuleRoutes } from './auto-recharge/ruleRoutes';
import { registerCardRoutes } from './cards/cardRoutes';
import { registerHistoryRoutes } from './cards/historyRoutes';
import { registerSharingRoutes } from './cards/sharingRoutes';
import { cardSweepTask } from './cards/syncCards';
import type { ServerContext, WorkerTask } from './context';
import type { Api } from './http/api';
import { registerNfcRoutes } from './nfc/nfcRoutes';
import { nfcPruneTask } from './nfc/nfcSessions';
import { NOTICE_DELIVERY_TASKS } from './notices/deliveryTasks';
import { registerNoticeRoutes } from './notices/noticeRoutes';
import { serviceNoticeFanOutTask } from './notices/serviceNotices';
import { catalogRefreshTask } from './operator/catalogRefresh';
import { registerCatalogRoutes } from './operator/catalogRoutes';
import { eventFeedTask } from './operator/eventFeed';
import { paymentMethodReminderTask } from './payment-methods/expiryReminders';
import { gatewayDeletionTask } from './payment-methods/gatewayDeletions';
import { registerPaymentMethodRoutes } from './payment-methods/paymentMethodRoutes';
import { paymentMethodSetupTask } from './payment-methods/setups';
import { registerPhotoRoutes } from './photos/photoRoutes';
import { registerReceiptRoutes } from './receipts/receiptRoutes';
import { registerStatementRoutes } from './statements/statementRoutes';
import { registerStaticRoutes } from './text/staticRoutes';
import { TOP_UP_TASKS } from './topups/advanceTopUp';
import { registerGatewayRoutes } from './topups/gatewayRoutes';
import { registerTopUpRoutes } from './topups/topUpRoutes';

type RegisterRoutes = (api: Api, context: ServerContext) => void | Promise<void>;

export const ROUTE_GROUPS: RegisterRoutes[] = [
  registerStaticRoutes,
  registerAuthRoutes,
  registerCatalogRoutes,
  registerCardRoutes,
  registerSharingRoutes,
  registerHistoryRoutes,
  registerRuleRoutes,
  registerTopUpRoutes,
  registerGatewayRoutes,
  registerNfcRoutes,
  registerPhotoRoutes,
  registerReceiptRoutes,
  registerStatementRoutes,
  registerNoticeRoutes,
  registerPasskeyRoutes,
  registerPasskeyPageRoutes,
  registerAccountRoutes,
  registerPaymentMethodRoutes,
];

/** In the order in which work flows from one task to the next. */
export const WORKER_TASKS: WorkerTask[] = [
  catalogRefreshTask,
  eventFeedTask,
  cardSweepTask,
  ...TOP_UP_TASKS,
  paymentMethodSetupTask,
  gatewayDeletionTask,
  paymentMethodReminderTask,
  serviceNoticeFanOutTask,
  ...NOTICE_DELIVERY_TASKS,
  nfcPruneTask,
  authPruneTask,
];
