import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { selectIsRunning, useScanStore } from '../store/scan/scanStore';

export function useAwakeWhileScanning(): void {
  const isScanning = useScanStore(selectIsRunning);
  useEffect(() => {
    if (!isScanning) return;
    // A browser may refuse the wake lock, which costs the scan nothing.
    const activated = activateKeepAwakeAsync();
    activated.catch(() => undefined);
    return () => void activated.then(() => deactivateKeepAwake()).catch(() => undefined);
  }, [isScanning]);
}
