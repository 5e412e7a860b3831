import { expect } from '@playwright/test';

import { expectErrorCode, testContract } from './fixtures';
import { createRider } from '../support/accounts';

testContract('feedback of 2,000 characters is accepted without a token', async (backend) => {
  const feedback = { message: '🛹'.repeat(2000), appVersion: '1.0.0' };

  await expect(backend.createApi(null).sendFeedback(feedback)).resolves.toBeUndefined();
});

testContract('feedback of 2,001 characters is refused', async (backend) => {
  const feedback = { message: 'a'.repeat(2001), appVersion: '1.0.0' };

  await expectErrorCode(backend.createApi(null).sendFeedback(feedback), 'invalid_request');
});

testContract('a report about a rider is accepted', async (backend) => {
  const { api } = await createRider('Viewer', backend);
  const { uid } = await createRider('Other', backend);

  await expect(api.sendReport({ riderUid: uid, reason: 'cheating' })).resolves.toBeUndefined();
});
