/** iOS announces a share with a URL that is not a route. Returning null keeps the current screen. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  if (!path.includes('dataUrl=')) return path;
  return initial ? '/' : null;
}
