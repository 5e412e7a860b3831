import { EventEmitter, once } from 'node:events';

import type { Page } from '@playwright/test';

import { API_URL } from '../../e2e/support/environment';

const SERVER_ERROR = {
  status: 500,
  json: {
    code: 'internal_error',
    message: 'Something went wrong on our side. Try again in a moment.',
    field: null,
  },
};

/** Holds every request to the server. The returned function fails them and stops holding. */
export async function holdRequests(page: Page): Promise<() => Promise<void>> {
  const responses = new EventEmitter();
  const release = once(responses, 'release');
  await page.route(`${API_URL}/**`, (route) => release.then(() => route.fulfill(SERVER_ERROR)));
  return () => {
    responses.emit('release');
    return page.unrouteAll({ behavior: 'wait' });
  };
}
