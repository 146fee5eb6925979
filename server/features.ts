import type { ServerContext, WorkerTask } from './context';
import type { Api } from './http/api';

type RegisterRoutes = (api: Api, context: ServerContext) => void | Promise<void>;

export const ROUTE_GROUPS: RegisterRoutes[] = [];

/** In the order in which work flows from one task to the next. */
export const WORKER_TASKS: WorkerTask[] = [];
