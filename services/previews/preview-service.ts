import type { ServiceContext } from '../service-context';

export type PreviewService = ReturnType<typeof createPreviewService>;

export function createPreviewService(_context: ServiceContext) {
  return { startQueue: () => () => {}, drainQueue: async () => {} };
}
