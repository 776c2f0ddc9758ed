import { getDeviceState, saveDeviceState } from '@/database/settings-repository';
import { deleteAllRows, eraseDeletedPages } from '@/database/storage-repository';
import type { StorageDirectory } from '@/types/files';
import type { Notifier } from '@/types/notifier';
import { pickFields } from '@/utils/collections';
import { UserError } from '@/utils/user-error';

import type { ServiceContext } from '../service-context';

export const STORAGE_DIRECTORIES: StorageDirectory[] = ['images', 'pages', 'exports'];

/** What the user has already been shown or asked on this device. */
const KEPT_DEVICE_STATE = [
  'hasSeenIntroduction',
  'permissionPrompt',
  'hasOfferedExactAlarms',
] as const;

export async function deleteAllData(context: ServiceContext): Promise<void> {
  const { database, fileStorage, notifier, logError } = context;
  await database.runTransaction(async (sql) => {
    const deviceState = await getDeviceState(sql);
    await deleteAllRows(sql);
    await saveDeviceState(sql, pickFields(deviceState, KEPT_DEVICE_STATE));
  });

  // The steps are independent, so a failure of one does not keep the others from running.
  const results = await Promise.allSettled([
    database.runQuery(eraseDeletedPages),
    ...STORAGE_DIRECTORIES.map((directory) => fileStorage.clearDirectory(directory)),
    notifier.cancelAll(),
    dismissDeliveredNotifications(notifier),
  ]);
  // The storage figure changes only now.
  database.emitChange();

  const failures = results.filter((result) => result.status === 'rejected');
  for (const { reason } of failures) logError(reason);
  if (failures.length > 0) {
    throw new UserError(
      'Your links are deleted, but some leftovers couldn’t be cleared. Try again to finish.',
    );
  }
}

async function dismissDeliveredNotifications(notifier: Notifier): Promise<void> {
  for (const id of await notifier.getDeliveredIds()) await notifier.dismiss(id);
}
