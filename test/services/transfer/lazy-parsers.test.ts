import { createTestApp } from '@/test/support/create-test-app';

function mockUnloadableModule(): never {
  throw new Error('A parser was evaluated');
}

jest.mock('@exodus/bytes/encoding-lite.js', () => mockUnloadableModule());
jest.mock('@streamparser/json', () => mockUnloadableModule());
jest.mock('fflate', () => mockUnloadableModule());
jest.mock('htmlparser2', () => mockUnloadableModule());
jest.mock('papaparse', () => mockUnloadableModule());

describe('the parsers', () => {
  it('are not evaluated by launch or by the storage figure', async () => {
    const { services } = createTestApp();

    await services.lifecycle.openLibrary();

    expect(await services.transfer.getStorageByteCount()).toBeGreaterThan(0);
  });

  it('are evaluated by the first export', async () => {
    const { services } = createTestApp();

    await expect(services.transfer.exportLibrary('csv')).rejects.toThrow('A parser was evaluated');
  });
});
