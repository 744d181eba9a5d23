import type { Page, Route } from '@playwright/test';
import { apiUrl } from '../support/addresses';

type Steps = () => Promise<unknown>;

const matchApiPath = (path: RegExp) => (url: URL) => url.origin === apiUrl && path.test(url.pathname);

/** Runs `steps` while the API's answers to `path` are delayed. The requests complete afterwards. */
export async function withPendingRequests(page: Page, path: RegExp, steps: Steps): Promise<void> {
  const pendingRoutes: Route[] = [];
  let isPending = true;
  await page.route(matchApiPath(path), route => (isPending ? void pendingRoutes.push(route) : route.fallback()));
  await steps();
  isPending = false;
  await Promise.all(pendingRoutes.map(route => route.fallback()));
}

/** Runs `steps` while the API answers `path` with status 500. */
export async function withFailingRequests(page: Page, path: RegExp, steps: Steps): Promise<void> {
  const matchUrl = matchApiPath(path);
  await page.route(matchUrl, route =>
    route.fulfill({
      status: 500,
      json: { error: { code: 'internal_error', message: 'Simulated failure' } },
      headers: { 'Access-Control-Allow-Origin': '*' },
    }),
  );
  await steps();
  await page.unroute(matchUrl);
}

/** Runs `steps` without a network. The browser stays online, because it downloads the pictures that a phone has bundled. */
export async function withoutNetwork(page: Page, steps: Steps): Promise<void> {
  await page.evaluate(() => window.fakes.networkMonitor.setOnline(false));
  await steps();
  await page.evaluate(() => window.fakes.networkMonitor.setOnline(true));
}
