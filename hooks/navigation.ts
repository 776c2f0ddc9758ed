import { router } from 'expo-router';

/** Goes back, or to the Active tab when a deep link left no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function navigateToItem(itemId: string): void {
  router.push({ pathname: '/item/[id]', params: { id: itemId } });
}

/** Opens at `highlightId` if it is given, and otherwise at the reading position. */
export function navigateToReader(itemId: string, highlightId?: string): void {
  router.push({ pathname: '/read/[id]', params: { id: itemId, highlightId } });
}

/** Null leads to the items that have no bucket. */
export function navigateToBucket(bucketId: string | null): void {
  router.push(
    bucketId === null ? '/no-bucket' : { pathname: '/bucket/[id]', params: { id: bucketId } },
  );
}

/** Closes any screens above the tabs first, so that no second copy of the tabs is pushed. */
export function navigateToTab(route: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(route);
}
