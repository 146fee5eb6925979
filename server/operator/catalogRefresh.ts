import type { WorkerTask } from '../context';
import { SECOND_MS } from '../time';

export const catalogRefreshTask: WorkerTask = {
  name: 'refresh-catalog',
  intervalMs: 10 * SECOND_MS,
  async run({ catalog }) {
    await catalog.refreshIfStale();
    return false;
  },
};
