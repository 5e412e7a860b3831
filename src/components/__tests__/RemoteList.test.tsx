import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton } from '../../../dev/testing/interactions';
import {
  createSocialApp,
  pullToRefresh,
  reachListEnd,
  renderTab,
} from '../../../dev/testing/socialApp';

async function renderFeed(runCount: number) {
  const app = await createSocialApp();
  for (let index = 0; index < runCount; index += 1) app.server.addRun(app.uids.friend);
  await renderTab(app, 'Friends');
  await screen.findAllByText(runCount > 0 ? 'Morning run' : 'No runs from friends yet');
  return { ...app, getFeed: jest.spyOn(app.services.api, 'getFeed') };
}

it('shows a skeleton until the first page arrives', async () => {
  const app = await createSocialApp();
  app.server.setDelay(5000);

  await renderTab(app, 'Friends');

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('loads the list on Retry after a failure', async () => {
  const app = await createSocialApp();
  app.server.addRun(app.uids.friend);
  app.server.setFailure('timeout', ['getFeed']);
  await renderTab(app, 'Friends');
  await screen.findByText('Can’t reach Dropline');
  app.server.setFailure(null);

  await pressButton('Retry');

  expect(await screen.findByText('Morning run')).toBeOnTheScreen();
});

it('keeps its items and offers Retry when a refresh fails', async () => {
  const { server } = await renderFeed(1);
  server.setFailure('unreachable');

  await pullToRefresh();

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByText('Morning run')).toBeOnTheScreen();
});

it('replaces the empty state when a refresh fails', async () => {
  const { server } = await renderFeed(0);
  server.setFailure('unreachable');

  await pullToRefresh();

  expect(await screen.findByText('Can’t reach Dropline')).toBeOnTheScreen();
});

it('requests one more page at the end of the list', async () => {
  const { getFeed } = await renderFeed(101);

  await reachListEnd();
  await advanceTime(1000);

  expect(getFeed.mock.calls).toEqual([[{ offset: 50 }]]);
});

it('requests the next page when the end was reached during a refresh', async () => {
  const { server, getFeed } = await renderFeed(51);
  server.setDelay(500);
  await pullToRefresh();

  await reachListEnd();
  await advanceTime(1000);

  expect(getFeed.mock.calls).toEqual([[{ offset: 0 }], [{ offset: 50 }]]);
});

it('repeats a failed page only on Retry', async () => {
  const { server, getFeed } = await renderFeed(51);
  server.setFailure('unreachable');
  await reachListEnd();
  await advanceTime(1000);

  await pressButton('Retry');

  expect(getFeed.mock.calls).toEqual([[{ offset: 50 }], [{ offset: 50 }]]);
});
