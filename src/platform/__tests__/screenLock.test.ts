import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { screenLock } from '../screenLock';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

describe('keepScreenAwake', () => {
  it('releases only its own lock', () => {
    const releaseFirstLock = screenLock.keepScreenAwake();
    screenLock.keepScreenAwake();

    releaseFirstLock();

    const [[firstTag], [secondTag]] = jest.mocked(activateKeepAwakeAsync).mock.calls;
    expect(deactivateKeepAwake).toHaveBeenCalledWith(firstTag);
    expect(deactivateKeepAwake).not.toHaveBeenCalledWith(secondTag);
  });
});
