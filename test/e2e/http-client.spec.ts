import { expect, type Page, test } from '@playwright/test';

import { runExpoCli } from '@/dev/server/expo-cli';

import { startLoopbackServer } from './http-client/loopback-server';

type LoopbackServer = Awaited<ReturnType<typeof startLoopbackServer>>;

let bundlePath: string;
let site: LoopbackServer;
// The page has an origin of its own, because XHR always sends cookies to the same origin.
let host: LoopbackServer;

// One worker, so that the client is bundled once.
test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  test.setTimeout(300_000);
  bundlePath = test.info().outputPath('http-client.js');
  await runExpoCli([
    'export:embed',
    ...['--platform', 'web', '--entry-file', 'test/e2e/http-client/entry.ts', '--dev', 'false'],
    ...['--bundle-output', bundlePath],
  ]);
  [site, host] = await Promise.all([startLoopbackServer(), startLoopbackServer()]);
});

test.afterAll(() => [site, host].forEach((server) => server.stop()));

async function requestPath(page: Page, path: string) {
  await page.goto(host.origin);
  await page.addScriptTag({ path: bundlePath });
  const startTime = Date.now();
  const result = await page.evaluate((url) => getPage(url), site.origin + path);
  return { ...result, durationMs: Date.now() - startTime };
}

test('follows a redirect and reports the final URL', async ({ page }) => {
  expect(await requestPath(page, '/redirect')).toMatchObject({
    finalUrl: `${site.origin}/page`,
    text: 'page',
  });
});

for (const path of ['/silent', '/trickle']) {
  test(`gives up on ${path} at the timeout`, async ({ page }) => {
    const { error, durationMs } = await requestPath(page, path);

    expect(error).toMatch(/canceled|timeout/);
    expect(durationMs).toBeGreaterThanOrEqual(7900);
  });
}

test('rejects a 403', async ({ page }) => {
  expect((await requestPath(page, '/forbidden')).error).toContain('403');
});

// Neither body ever ends, so only an early abort gives this error instead of the timeout's.
for (const path of ['/endless', '/declared-large']) {
  test(`abandons the oversized body of ${path}`, async ({ page }) => {
    expect((await requestPath(page, path)).error).toContain('ResponseTooLargeError');
  });
}

test('rejects a connection that drops in the body', async ({ page }) => {
  expect((await requestPath(page, '/dropped')).error).toContain('Network Error');
});

test('sends no cookie', async ({ page, context }) => {
  await context.addCookies([{ name: 'session', value: '1', url: site.origin }]);

  expect((await requestPath(page, '/cookie')).text).toBe('no cookie');
});
