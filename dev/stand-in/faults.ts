import type { FastifyInstance } from 'fastify';

export const FAULT_MODES = ['down', 'drop_replies', 'refuse'] as const;
export type FaultMode = (typeof FAULT_MODES)[number];

/** Shared between a stand-in and the dev console, which sets `mode`. */
export interface FaultSwitch {
  mode: FaultMode | null;
}

/**
 * Applies `down` and `drop_replies` to the routes of `scope`. `refuse` depends on the service, so
 * each stand-in implements it.
 */
export function registerFaultHooks(scope: FastifyInstance, faults: FaultSwitch): void {
  scope.addHook('onRequest', (request, reply, done) => {
    if (faults.mode === 'down') {
      reply.hijack();
      request.socket.destroy();
    }
    done();
  });
  scope.addHook('onSend', (_request, _reply, payload, done) => {
    // Without `done` the connection stays open and silent until the caller times out.
    if (faults.mode !== 'drop_replies') done(null, payload);
  });
}
