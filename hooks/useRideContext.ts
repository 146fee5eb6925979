import { max } from 'date-fns/max';

import { toCalendarDate } from '../domain/calendarDate';
import { overviewResource } from '../stores/overviewStore';
import type { RideContext } from '../utils/cardReadiness';
import { useResourceData } from './useResource';

/** The operator's fares and current date; undefined until the overview has loaded. */
export function useRideContext(): RideContext | undefined {
  const overview = useResourceData(overviewResource);
  if (!overview) return undefined;

  const { timeZone, fareCentsByProfile } = overview.config;
  // The server's time is old when it comes from the cache, and the phone's clock may be behind.
  const now = max([overview.serverTime, new Date()]);
  return { fareCentsByProfile, today: toCalendarDate(now, timeZone) };
}
