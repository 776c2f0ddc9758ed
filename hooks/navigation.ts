import { router } from 'expo-router';

/** Goes back, or to the Active tab when a deep link left no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function navigateToItem(itemId: string): void {
  router.push({ pathname: '/item/[id]', params: { id: itemId } });
}

export function navigateToReader(itemId: string): void {
  router.push({ pathname: '/read/[id]', params: { id: itemId } });
}
