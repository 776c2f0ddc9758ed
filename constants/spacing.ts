export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, screenEdge: 20, xl: 24, xxl: 32 } as const;

export const RADII = { thumbnail: 8, card: 12, group: 16, sheet: 24, pill: 999 } as const;

export const MIN_TOUCH_TARGET = 48;

/** Returns the `hitSlop` that extends a shape of `size` points to the minimum touch target. */
export function getHitSlop(size: number): number {
  return Math.max(0, (MIN_TOUCH_TARGET - size) / 2);
}

export const TRANSITION_MS = 200;
