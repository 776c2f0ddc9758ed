import { createServices, type Services } from '@/services/create-services';
import { createFakeDependencies } from '@/test/fakes/create-fake-dependencies';
import { getUserMessage } from '@/utils/user-error';

import { inspectImport } from './inspect-import';
import { inspectPage } from './inspect-page';
import { openNodeConnection } from './node-connection';

type Command = (services: Services, ...commandArguments: string[]) => Promise<unknown>;

function saveShare(services: Services, text: string, title = '') {
  return services.capture.saveDraft(services.capture.createDraft({ text, title }));
}

const COMMANDS: Record<string, Command> = {
  async 'save-share'(services, text) {
    const draft = services.capture.createDraft({ text, title: '' });
    if (draft.url === null) return { url: null };
    await services.capture.saveDraft(draft);
    const item = await services.items.getItem(draft.id);
    return { url: item?.url, canonicalUrl: item?.canonicalUrl };
  },
  async 'find-duplicate'(services, firstUrl, secondUrl) {
    await saveShare(services, firstUrl);
    return { isDuplicate: (await saveShare(services, secondUrl)).outcome === 'duplicate' };
  },
  async 'search-title'(services, title, text) {
    await saveShare(services, 'https://0.test/', title);
    const { results } = await services.search.searchItems({ text }, null);
    return { isMatch: results.length > 0 };
  },
  'parse-page': inspectPage,
  'import-file': inspectImport,
};

async function runCommand([name = '', ...commandArguments]: string[]): Promise<void> {
  const command = COMMANDS[name];
  if (!command || commandArguments.length !== command.length - 1) {
    throw new Error(`Expected one of ${Object.keys(COMMANDS).join(', ')}, with its arguments`);
  }
  const services = createServices(createFakeDependencies(await openNodeConnection()));
  console.log(JSON.stringify(await command(services, ...commandArguments)));
}

runCommand(process.argv.slice(2)).catch((error: unknown) => {
  console.error(getUserMessage(error, String(error)));
  process.exitCode = 1;
});
