import type { Server as HttpServer } from 'node:http';
import Fastify, { type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { ServerContext } from '../context';
import { matchStuckTopUps } from '../staff/stuckTopUps';
import { SECOND_MS } from '../time';

const STATES_WITH_MONEY_OWED = ['paid', 'pending_card', 'failed'] as const;

function measureRequests(registry: Registry, httpServer: HttpServer): void {
  const histogram = new Histogram({
    name: 'saldika_http_request_duration_seconds',
    help: 'Duration of the API requests of this process',
    labelNames: ['method', 'status'],
    registers: [registry],
  });
  httpServer.prependListener('request', (request, response) => {
    const stopTimer = histogram.startTimer();
    response.on('finish', () => stopTimer({ method: request.method, status: response.statusCode }));
  });
}

/** A top-up that is not settled always has a next attempt, and that column has a partial index. */
function measureTopUps(registry: Registry, { db, clock }: ServerContext): void {
  new Gauge({
    name: 'saldika_stuck_top_ups',
    help: 'Top-ups that need staff, in the whole database',
    registers: [registry],
    async collect() {
      const { count } = await db
        .selectFrom('topUps')
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .where(matchStuckTopUps(clock.now()))
        .executeTakeFirstOrThrow();
      this.set(count);
    },
  });
  new Gauge({
    name: 'saldika_money_owed_cents',
    help: 'Captured money that is neither loaded nor refunded, in the whole database',
    labelNames: ['state'],
    registers: [registry],
    async collect() {
      const rows = await db
        .selectFrom('topUps')
        .select(['state', sql<number>`sum(captured_cents)`.as('cents')])
        .where('nextAttemptAt', 'is not', null)
        .groupBy('state')
        .execute();
      for (const state of STATES_WITH_MONEY_OWED) {
        this.set({ state }, rows.find((row) => row.state === state)?.cents ?? 0);
      }
    },
  });
  new Gauge({
    name: 'saldika_worker_delay_seconds',
    help: 'Time for which the most overdue top-up has waited for a worker',
    registers: [registry],
    async collect() {
      const { dueAt } = await db
        .selectFrom('topUps')
        .select(({ fn }) => fn.min('nextAttemptAt').as('dueAt'))
        .executeTakeFirstOrThrow();
      const delayMs = dueAt ? clock.now().getTime() - dueAt.getTime() : 0;
      this.set(Math.max(delayMs, 0) / SECOND_MS);
    },
  });
}

/** Builds the server of `GET /metrics`, which listens on a port of its own. */
export function createMetricsServer(
  context: ServerContext,
  apiServer: HttpServer,
): FastifyInstance {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  measureRequests(registry, apiServer);
  measureTopUps(registry, context);
  new Gauge({
    name: 'saldika_database_waiting_queries',
    help: 'Queries of this process that wait for a database connection',
    registers: [registry],
    collect() {
      this.set(context.pool.waitingCount);
    },
  });

  return Fastify({ forceCloseConnections: true }).get('/metrics', async (_request, reply) => {
    const text = await registry.metrics();
    return reply.type(registry.contentType).send(text);
  });
}
