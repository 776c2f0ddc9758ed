import { REQUEST_TIMEOUT_MS } from '@/constants/content-limits';

import type { ServiceContext } from '../service-context';

/** Only a suspended process outlasts the timeout by this much. */
const MIN_SUSPENDED_DURATION_MS = 4 * REQUEST_TIMEOUT_MS;

type Attempt<Result> =
  { outcome: 'succeeded'; result: Result } | { outcome: 'failed' } | { outcome: 'interrupted' };

/** A failure is `interrupted`, and is not the site's fault, if the app was suspended during it. */
export async function attemptRequest<Result>(
  { appLifecycle, clock }: ServiceContext,
  sendRequest: () => Promise<Result>,
): Promise<Attempt<Result>> {
  const startTime = clock.getNow().getTime();
  let hasVisibilityChanged = false;
  const unsubscribe = appLifecycle.subscribe(() => (hasVisibilityChanged = true));
  try {
    return { outcome: 'succeeded', result: await sendRequest() };
  } catch {
    // A background task is suspended without any change of visibility.
    const isOverdue = clock.getNow().getTime() - startTime > MIN_SUSPENDED_DURATION_MS;
    return { outcome: hasVisibilityChanged || isOverdue ? 'interrupted' : 'failed' };
  } finally {
    unsubscribe();
  }
}
