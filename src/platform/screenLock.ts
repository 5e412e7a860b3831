import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { ScreenLock } from '../services/platformServices';

let lockCount = 0;

/** Android rejects both calls once the activity is destroyed, when no screen is left to control. */
function ignoreMissingActivity(): void {}

export const screenLock: ScreenLock = {
  keepScreenAwake() {
    lockCount += 1;
    const tag = `screen-lock-${lockCount}`;
    activateKeepAwakeAsync(tag).catch(ignoreMissingActivity);
    return () => {
      deactivateKeepAwake(tag).catch(ignoreMissingActivity);
    };
  },
};
