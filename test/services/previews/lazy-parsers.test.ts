import { createPreviewApp } from '@/test/support/create-preview-app';

const mockEvaluatedModules: string[] = [];

function mockTrackedModule(name: string): unknown {
  mockEvaluatedModules.push(name);
  return jest.requireActual(name);
}

jest.mock('@exodus/bytes/encoding.js', () => mockTrackedModule('@exodus/bytes/encoding.js'));
jest.mock('@mozilla/readability', () => mockTrackedModule('@mozilla/readability'));
jest.mock('htmlparser2', () => mockTrackedModule('htmlparser2'));
jest.mock('linkedom', () => mockTrackedModule('linkedom'));

it('evaluates the parsers at the first page, not at launch', async () => {
  const app = createPreviewApp();
  app.servePage();

  await app.services.lifecycle.openLibrary();
  await app.previews.drainQueue();
  const modulesAtLaunch = [...mockEvaluatedModules];
  await app.savePageLink();
  await app.previews.drainQueue();

  expect(modulesAtLaunch).toEqual([]);
  expect(mockEvaluatedModules).toEqual(expect.arrayContaining(['htmlparser2', 'linkedom']));
});
