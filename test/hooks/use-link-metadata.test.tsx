import { renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { useLinkMetadata } from '@/hooks/use-link-metadata';
import { ServicesContext } from '@/hooks/use-services';
import { createPreviewApp, PAGE_URL } from '@/test/support/create-preview-app';
import { advanceTimers } from '@/test/support/render-app';

function renderLinkMetadata(initialUrl: string | null) {
  jest.useFakeTimers();
  const app = createPreviewApp();
  app.servePage();
  function Providers({ children }: PropsWithChildren) {
    return <ServicesContext value={app.services}>{children}</ServicesContext>;
  }
  return { app, ...renderHook(useLinkMetadata, { initialProps: initialUrl, wrapper: Providers }) };
}

it('loads the title and image of a shared link at once', async () => {
  const { result } = renderLinkMetadata(PAGE_URL);
  expect(result.current).toEqual({ title: '', imageUri: null, isLoading: true });

  await advanceTimers();

  expect(result.current).toEqual({
    title: 'The same path',
    imageUri: expect.stringMatching(/^file:/),
    isLoading: false,
  });
});

it('pauses extraction until it unmounts', async () => {
  const { app, unmount } = renderLinkMetadata(null);
  const itemId = await app.savePageLink();
  void app.previews.drainQueue();
  await advanceTimers();
  expect(await app.getItem(itemId)).toMatchObject({ previewState: 'ready', wordCount: null });

  unmount();
  await advanceTimers();

  expect((await app.getItem(itemId)).wordCount).toBe(117);
});
