import { randomUUID } from 'node:crypto';
import type { Pool } from 'pg';
import type { Clock } from '../../server/time';
import { registerFaultHooks, type FaultSwitch } from '../stand-in/faults';
import { createHttpServer, startListening } from '../stand-in/httpServer';
import { createCalendarSweep } from './calendarSweep';
import { createContext } from './context';
import { createControls, type CardSystemControls } from './controls';
import { registerRoutes } from './routes';

export interface CardSystemStandIn {
  url: string;
  apiKey: string;
  controls: CardSystemControls;
  faults: FaultSwitch;
  close(): Promise<void>;
}

/** Serves the operator's HTTP contract, with its state in the schema `card_system`. */
export async function startCardSystemStandIn(options: {
  pool: Pool;
  clock: Clock;
  host?: string;
}): Promise<CardSystemStandIn> {
  const context = await createContext(options.pool, options.clock);
  const sweepCalendar = createCalendarSweep(context);
  const apiKey = randomUUID();

  const server = createHttpServer();
  registerFaultHooks(server, context.faults);
  server.addHook('preHandler', sweepCalendar);
  registerRoutes(server, context, apiKey);

  return {
    url: await startListening(server, options.host),
    apiKey,
    controls: createControls(context, sweepCalendar),
    faults: context.faults,
    close: () => server.close(),
  };
}
