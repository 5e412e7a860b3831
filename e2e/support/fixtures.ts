import { test as base, expect } from '@playwright/test';

import { AppDriver } from './appDriver';
import { API_URL } from './environment';

export interface PreviewOptions {
  /** URL parameters of the preview. */
  previewParameters: Record<string, string>;
}

export const test = base.extend<PreviewOptions & { app: AppDriver }>({
  previewParameters: [{}, { option: true }],

  /** A fresh install, open on the Record tab. An uncaught error fails the test. */
  app: async ({ page, previewParameters }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await page.goto(`/?${new URLSearchParams({ apiUrl: API_URL, ...previewParameters })}`);

    await provide(new AppDriver(page));

    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
