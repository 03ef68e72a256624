import { test as baseTest, expect, type Page } from '@playwright/test';

import { AppDriver } from '../../dev/browser/AppDriver';
import { ENTRY_POINTS, serveWebExport, type EntryPointName } from '../../dev/browser/webExport';
import { readGeneratedContent } from '../../scripts/content/generatedContent';

/** Every test that uses a driver also fails on an uncaught error or a request to another origin. */
async function provideDriver(name: EntryPointName, page: Page, runTest: (app: AppDriver) => Promise<void>) {
  const origin = await serveWebExport(name);
  const foreignUrls: string[] = [];
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  page.context().on('request', (request) => {
    if (new URL(request.url()).origin !== origin) foreignUrls.push(request.url());
  });

  const { questions } = readGeneratedContent(ENTRY_POINTS[name].generatedDirectory).tables;
  await runTest(new AppDriver(page, origin, questions));

  expect(foreignUrls).toEqual([]);
  expect(pageErrors).toEqual([]);
}

export const test = baseTest.extend<{ app: AppDriver; sampleApp: AppDriver }>({
  app: ({ page }, runTest) => provideDriver('official', page, runTest),
  sampleApp: ({ page }, runTest) => provideDriver('sample', page, runTest),
});
