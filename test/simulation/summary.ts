import { groupBy } from './books';
import { classifyEntry } from './convergence';
import type { SimulationResult } from './runSimulation';

/** Returns figures that can be added up over several seeds. */
export function summarizeResult({ entries, totals, trace }: SimulationResult) {
  const figures: Record<string, number> = {
    'top-ups': entries.length,
    'external calls': trace.countEvents(/^call /),
    'external calls with a fault': trace.countEvents(/ fault /),
    'external calls with a crash': trace.countEvents(/ fault crash_/),
    'late captures': trace.countEvents(/^late capture/),
    'cents captured': totals.capturedCents,
    'cents loaded': totals.loadedCents,
    'cents refunded': totals.refundedCents,
  };
  const groups = [
    ...groupBy(entries, ({ topUp }) => `top-ups by type: ${topUp.channel} ${topUp.kind}`),
    ...groupBy(entries, (entry) => `top-ups by end: ${classifyEntry(entry)}`),
    ...groupBy(entries, ({ topUp }) => `top-ups by failure: ${topUp.failureReason ?? 'none'}`),
  ];
  for (const [name, group] of groups) figures[name] = group.length;
  return figures;
}
