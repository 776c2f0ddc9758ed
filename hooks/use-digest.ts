import { useQuery } from '@tanstack/react-query';

import type { ActionContext } from '@/services/reminders/reminder-actions';

import { runUndoableAction } from './run-action';
import { useSettingsStore } from './stores/settings-store';
import { useServices } from './use-services';

export function useDigest() {
  const { digest } = useServices();
  return useQuery({ queryKey: ['digest'], queryFn: digest.getDigest });
}

export function useSkipItem() {
  const { digest } = useServices();
  return (runId: string, itemId: string) =>
    runUndoableAction(() => digest.skipItem(runId, itemId), 'Skipped for today');
}

/** Returns what the reminder rules need to show the time that a choice would lead to. */
export function useActionContext(): ActionContext {
  const { digest, device } = useServices();
  const settings = useSettingsStore();
  const { data } = useQuery({ queryKey: ['lastDigestDate'], queryFn: digest.getLastDigestDate });
  return { settings, lastDigestDate: data ?? null, now: device.clock.getNow() };
}
