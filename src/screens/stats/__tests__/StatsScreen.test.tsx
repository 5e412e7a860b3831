import { screen } from '@testing-library/react-native';

import { openTab } from '../../../../dev/testing/interactions';
import { createTestApp, renderApp } from '../../../../dev/testing/renderApp';

it('x', async () => {
  const { services } = await createTestApp();
  await renderApp(services);
  await openTab('Stats');
  expect(await screen.findByLabelText('Runs 0')).toBeOnTheScreen();
});
