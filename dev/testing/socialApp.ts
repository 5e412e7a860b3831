import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList, RefreshControl } from 'react-native';

import { advanceTime, openTab, pressButton } from './interactions';
import { createTestApp, renderApp, signInAs, type TestApp } from './renderApp';

export interface SocialApp extends TestApp {
  /** `me` is signed in and follows `friend`, but not `stranger`. */
  uids: { me: string; friend: string; stranger: string };
}

export async function createSocialApp(): Promise<SocialApp> {
  const app = await createTestApp();
  const [me, friend, stranger] = ['Me', 'Friend', 'Stranger'].map(app.server.addRider);
  await app.server.createApiFor(me).followRider(friend);
  await signInAs(app, me);
  return { ...app, uids: { me, friend, stranger } };
}

export async function renderTab({ services }: TestApp, name: string): Promise<void> {
  await renderApp(services);
  await openTab(name);
}

export async function renderSpot(app: TestApp, name = 'Bormio'): Promise<void> {
  await renderTab(app, 'Spots');
  await pressButton(name);
}

/** The labels of the leaderboard's rows, without the sport and date at their end. */
export function getLeaderboardRows(): string[] {
  return screen
    .queryAllByRole('button', { name: /^Rank/ })
    .map((row) => row.props.accessibilityLabel.split(' · ').slice(0, -2).join(', '));
}

/** The fake map draws its markers only once it has a size. */
export function layOutMap(): void {
  const layout = { width: 400, height: 300 };
  fireEvent(screen.getByTestId('route-plot'), 'layout', { nativeEvent: { layout } });
}

export async function pullToRefresh(): Promise<void> {
  const control = screen.UNSAFE_getAllByType(RefreshControl).at(-1);
  await act(async () => void control?.props.onRefresh());
  await advanceTime();
}

/** Jest measures no layout, so this emits the event that scrolling to the end would. */
export async function reachListEnd(): Promise<void> {
  const list = screen.UNSAFE_getAllByType(FlatList).at(-1);
  await act(async () => list?.props.onEndReached());
  await advanceTime();
}
