import type { PreviewService } from '../previews/preview-service';
import type { ServiceContext } from '../service-context';

export function createReaderService(_context: ServiceContext, _previews: PreviewService) {
  return {};
}
