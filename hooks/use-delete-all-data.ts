import { useState } from 'react';

import { getUserMessage } from '@/utils/user-error';

import { showSnackbar } from './stores/snackbar-store';
import { useServices } from './use-services';

export function useDeleteAllData() {
  const { transfer } = useServices();
  const [isDeleting, setIsDeleting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  /** Resolves with whether it succeeded. */
  async function deleteAllData(): Promise<boolean> {
    setIsDeleting(true);
    setErrorMessage(null);
    try {
      await transfer.deleteAllData();
      showSnackbar({ message: 'All data deleted' });
      return true;
    } catch (error) {
      setErrorMessage(getUserMessage(error, 'Nothing could be deleted. Please try again.'));
      return false;
    } finally {
      setIsDeleting(false);
    }
  }

  return { deleteAllData, isDeleting, errorMessage };
}
