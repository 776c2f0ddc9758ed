import { create } from 'zustand';

export interface Snackbar {
  message: string;
  action?: { label: string; onPress: () => void };
}

export const useSnackbarStore = create<{ snackbar: Snackbar | null }>(() => ({ snackbar: null }));

export function showSnackbar(snackbar: Snackbar): void {
  useSnackbarStore.setState({ snackbar });
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ snackbar: null });
}
