import { expect } from '@playwright/test';

import type { AppDriver } from './appDriver';
import { API_URL } from './environment';
import { receiveCode } from './inbox';
import { createFixedCredentials } from '../../dev/fakeApi';
import { buildRunUpload, type RunUploadOptions } from '../../dev/testing/runUploads';
import type { Api } from '../../src/api/api';
import { createHttpApi } from '../../src/api/httpApi';
import type { PublicRunDetail } from '../../src/api/types';

export interface TestRider {
  uid: string;
  email: string;
  displayName: string;
  api: Api;
}

export interface Backend {
  createApi(token: string | null): Api;
  /** Requests a sign-in code and returns it. */
  requestCode(email: string): Promise<string>;
}

export const realBackend: Backend = {
  createApi: (token) =>
    createHttpApi(
      { apiUrl: API_URL, transport: { fetch, openWebSocket: (url) => new WebSocket(url) } },
      createFixedCredentials(token),
    ),
  requestCode: (email) => receiveCode(email, () => realBackend.createApi(null).requestCode(email)),
};

export function createEmailAddress(): string {
  return `rider-${crypto.randomUUID().slice(0, 8)}@example.com`;
}

/** Signs a new rider up through the API, without the app. */
export async function createRider(displayName: string, backend = realBackend): Promise<TestRider> {
  const email = createEmailAddress();
  const code = await backend.requestCode(email);
  const { token, profile } = await backend.createApi(null).verifyCode(email, code);
  const api = backend.createApi(token);
  await api.updateProfile(displayName);
  return { uid: profile.uid, email, displayName, api };
}

export function uploadRun(api: Api, options?: RunUploadOptions): Promise<PublicRunDetail> {
  return api.uploadRun(buildRunUpload(options));
}

/** Submits the open sign-in screen's first step, and returns the code from the mail. */
export async function submitEmail(app: AppDriver, email: string): Promise<string> {
  await app.getControl('textbox', 'Email address').fill(email);
  return receiveCode(email, () => app.pressButton('Send code'));
}

/** Starts at a visible "Sign in" button. A new account needs `displayName`. */
export async function signIn(app: AppDriver, email: string, displayName?: string): Promise<void> {
  await app.pressButton(/^Sign in/);
  const code = await submitEmail(app, email);
  await app.getControl('textbox', 'Sign-in code').fill(code);
  if (displayName !== undefined) {
    await app.getControl('textbox', 'Display name').fill(displayName);
    await app.pressButton('Continue');
  }
  await expect(app.getControl('heading', 'Sign in')).toBeHidden();
}
