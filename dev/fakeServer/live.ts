import type { FakeRider, FakeRun, FakeState, FakeSubscriber } from './state';
import type { LiveConnection, LiveListener } from '../../src/api/api';

export function publishRunChange(state: FakeState, { spotId, owner }: FakeRun): void {
  for (const { rider, spotIds, listener } of state.subscribers) {
    if (spotIds.includes(spotId)) listener.onMessage({ type: 'spotChanged', spotId });
    if (rider.followedUids.has(owner.uid)) listener.onMessage({ type: 'feedChanged' });
  }
}

export function dropLiveConnections(state: FakeState): void {
  const subscribers = [...state.subscribers];
  state.subscribers.clear();
  subscribers.forEach(({ listener }) => listener.onClose());
}

export function connectLive(
  state: FakeState,
  authentication: Promise<FakeRider>,
  listener: LiveListener,
): LiveConnection {
  let subscriber: FakeSubscriber | null = null;
  let spotIds: string[] = [];
  let isClosed = false;

  function confirmSubscription(): void {
    if (!subscriber || !state.subscribers.has(subscriber)) return;
    subscriber.spotIds = spotIds;
    listener.onMessage({ type: 'subscribed', spotIds });
  }

  function openConnection(rider: FakeRider): void {
    if (isClosed) return;
    subscriber = { rider, spotIds, listener };
    state.subscribers.add(subscriber);
    confirmSubscription();
  }

  authentication.then(openConnection, () => {
    if (!isClosed) listener.onClose();
  });

  return {
    subscribe(nextSpotIds) {
      spotIds = nextSpotIds;
      confirmSubscription();
    },
    close() {
      isClosed = true;
      if (subscriber) state.subscribers.delete(subscriber);
    },
  };
}
