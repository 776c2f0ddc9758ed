const STATE_KEY = 'morrowmark-preview';

export const FILE_CACHE_NAME = 'morrowmark-files';

/** The simulated phone's state, kept over a reload. */
export interface PreviewState {
  /** What the first launch finds. `none` is a fresh install; `empty` is past the introduction. */
  library: 'sample' | 'empty' | 'none';
  isInstalled: boolean;
  clockOffsetMs: number;
  isOnline: boolean;
  permission: 'granted' | 'denied' | 'unasked';
  /** A database file to open instead of the stored one. Changes to it are not kept. */
  databaseUrl?: string;
}

const DEFAULT_STATE: PreviewState = {
  library: 'sample',
  isInstalled: false,
  clockOffsetMs: 0,
  isOnline: true,
  permission: 'granted',
};

export function getPreviewState(): PreviewState {
  return { ...DEFAULT_STATE, ...(JSON.parse(localStorage.getItem(STATE_KEY) ?? '{}') as object) };
}

export function updatePreviewState(patch: Partial<PreviewState>): void {
  localStorage.setItem(STATE_KEY, JSON.stringify({ ...getPreviewState(), ...patch }));
}

export async function resetPreview(library: PreviewState['library']): Promise<void> {
  await caches.delete(FILE_CACHE_NAME);
  updatePreviewState({
    ...DEFAULT_STATE,
    library,
    permission: library === 'none' ? 'unasked' : 'granted',
  });
  location.assign('/');
}
