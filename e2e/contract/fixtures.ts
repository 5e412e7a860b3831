import { expect, test } from '@playwright/test';

import { createFakeServer, createFixedCredentials } from '../../dev/fakeApi';
import { FAKE_SIGN_IN_CODE } from '../../dev/fakeServer/accounts';
import type { ApiErrorCode } from '../../src/api/apiError';
import { realBackend, type Backend } from '../support/accounts';

function createFakeBackend(): Backend {
  const server = createFakeServer();
  const createApi: Backend['createApi'] = (token) =>
    server.createApi(createFixedCredentials(token));
  return {
    createApi,
    async requestCode(email) {
      await createApi(null).requestCode(email);
      return FAKE_SIGN_IN_CODE;
    },
  };
}

/** Declares the same test for the fake server and for the real one. */
export function testContract(title: string, runTest: (backend: Backend) => Promise<void>): void {
  test(`${title} (fake server)`, () => runTest(createFakeBackend()));
  test(`${title} (real server)`, () => runTest(realBackend));
}

export function expectErrorCode(call: Promise<unknown>, code: ApiErrorCode): Promise<void> {
  return expect(call).rejects.toMatchObject({ code });
}

/** The real server keeps its data from one test to the next. */
export function createUniqueName(prefix: string): string {
  return `${prefix} ${crypto.randomUUID().slice(0, 8)}`;
}
