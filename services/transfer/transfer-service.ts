import type { ServiceContext } from '../service-context';

export function createTransferService(_context: ServiceContext) {
  return {};
}
