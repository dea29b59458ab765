import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { useEffect } from 'react';

export function useLandscapeLock(): void {
  useEffect(() => {
    // Browsers and some tablets refuse, and the screen works upright too.
    lockAsync(OrientationLock.LANDSCAPE).catch(() => undefined);
  }, []);
}
