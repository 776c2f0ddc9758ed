import { create } from 'zustand';

interface SelectionState {
  selectedIds: ReadonlySet<string>;
  /** Returns every id in the focused list, including the rows that are not loaded yet. */
  loadAllIds: (() => Promise<string[]>) | null;
}

export const useSelectionStore = create<SelectionState>(() => ({
  selectedIds: new Set(),
  loadAllIds: null,
}));

export function useIsSelecting(): boolean {
  return useSelectionStore(({ selectedIds }) => selectedIds.size > 0);
}

export function toggleSelection(itemId: string): void {
  const selectedIds = new Set(useSelectionStore.getState().selectedIds);
  if (!selectedIds.delete(itemId)) selectedIds.add(itemId);
  useSelectionStore.setState({ selectedIds });
}

export async function selectAll(): Promise<void> {
  const itemIds = await useSelectionStore.getState().loadAllIds?.();
  useSelectionStore.setState({ selectedIds: new Set(itemIds) });
}

export function clearSelection(): void {
  useSelectionStore.setState({ selectedIds: new Set() });
}
