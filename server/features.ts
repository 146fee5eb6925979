import { registerAuthRoutes } from './auth/authRoutes';
import type { ServerContext, WorkerTask } from './context';
import type { Api } from './http/api';
import { NOTICE_DELIVERY_TASKS } from './notices/deliveryTasks';
import { registerNoticeRoutes } from './notices/noticeRoutes';
import { serviceNoticeFanOutTask } from './notices/serviceNotices';
import { paymentMethodReminderTask } from './payment-methods/expiryReminders';
import { gatewayDeletionTask } from './payment-methods/gatewayDeletions';
import { paymentMethodSetupTask } from './payment-methods/setups';
import { registerStaticRoutes } from './text/staticRoutes';

type RegisterRoutes = (api: Api, context: ServerContext) => void | Promise<void>;

export const ROUTE_GROUPS: RegisterRoutes[] = [
  registerStaticRoutes,
  registerAuthRoutes,
  registerNoticeRoutes,
];

/** In the order in which work flows from one task to the next. */
export const WORKER_TASKS: WorkerTask[] = [
  paymentMethodSetupTask,
  gatewayDeletionTask,
  paymentMethodReminderTask,
  serviceNoticeFanOutTask,
  ...NOTICE_DELIVERY_TASKS,
];
