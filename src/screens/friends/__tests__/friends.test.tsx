import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, pressControl } from '../../../../dev/testing/interactions';
import { createTestApp } from '../../../../dev/testing/renderApp';
import { createSocialApp, renderTab, type SocialApp } from '../../../../dev/testing/socialApp';

async function searchRiders(app: SocialApp, ...typedTexts: string[]) {
  await renderTab(app, 'Friends');
  await pressButton('Find riders');
  for (const text of typedTexts) fireEvent.changeText(screen.getByLabelText('Display name'), text);
  await advanceTime(250);
}

it('offers sign-in to a signed-out rider', async () => {
  await renderTab(await createTestApp(), 'Friends');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('shows only the runs of followed riders in the feed', async () => {
  const app = await createSocialApp();
  app.server.addRun(app.uids.friend, { name: 'Run of the friend' });
  app.server.addRun(app.uids.stranger, { name: 'Run of the stranger' });

  await renderTab(app, 'Friends');

  expect(await screen.findByText('Run of the friend')).toBeOnTheScreen();
  expect(screen.queryByText('Run of the stranger')).not.toBeOnTheScreen();
});

it('adds the runs of a newly followed rider to the feed', async () => {
  const app = await createSocialApp();
  app.server.addRun(app.uids.stranger, { name: 'Run of the stranger' });
  await searchRiders(app, 'stra');

  await pressButton('Follow Stranger');
  await pressButton('Back');

  expect(await screen.findByText('Run of the stranger')).toBeOnTheScreen();
});

it('removes an unfollowed rider from the followed list', async () => {
  await renderTab(await createSocialApp(), 'Friends');
  await pressControl('radio', 'Following');

  await pressButton('Unfollow Friend');

  expect(await screen.findByText('You don’t follow anyone yet')).toBeOnTheScreen();
});

it('shows a follow before the server responds', async () => {
  const app = await createSocialApp();
  await searchRiders(app, 'stra');
  await screen.findByText('Stranger');
  app.server.setDelay(5000);

  await pressButton('Follow Stranger');

  expect(await screen.findByRole('button', { name: 'Unfollow Stranger' })).toBeDisabled();
});

it('shows a failed follow and restores the button', async () => {
  const app = await createSocialApp();
  app.server.setFailure('unreachable', ['followRider']);
  await searchRiders(app, 'stra');

  await pressButton('Follow Stranger');

  expect(await screen.findByText(/^Couldn’t follow Stranger\. Couldn’t connect/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Follow Stranger' })).toBeEnabled();
});

it('sends one trimmed search when typing pauses', async () => {
  const app = await createSocialApp();
  const search = jest.spyOn(app.services.api, 'searchRiders');

  await searchRiders(app, 's', 'st', 'str ');

  expect(search.mock.calls).toEqual([['str', { offset: 0 }]]);
});

it('shows the empty state when no name matches', async () => {
  await searchRiders(await createSocialApp(), 'nobody');

  expect(await screen.findByText('No riders found')).toBeOnTheScreen();
});

it('removes a blocked rider from the search results', async () => {
  await searchRiders(await createSocialApp(), 'stra');

  await pressButton('Report or block Stranger');
  await pressButton('Block rider');
  await pressButton('Block');

  expect(await screen.findByText('No riders found')).toBeOnTheScreen();
});
