import { useCallback, useMemo, useSyncExternalStore } from 'react';

import { createDateLabels, type DateLabels } from '@/utils/date-labels';
import { getLocalDate, getLocalNoon } from '@/utils/local-time';

import { useServices } from './use-services';

/** Re-renders the caller only when the local date changes; a change event fires at midnight. */
export function useDateLabels(): DateLabels {
  const { database, device } = useServices();
  const getToday = useCallback(() => getLocalDate(device.clock.getNow()), [device]);
  const today = useSyncExternalStore(database.subscribeToChanges, getToday);
  return useMemo(() => {
    const { uses24HourClock } = device.getCalendarPreferences();
    return createDateLabels(getLocalNoon(today), uses24HourClock);
  }, [device, today]);
}
