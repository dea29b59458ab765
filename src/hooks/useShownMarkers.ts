import { useMemo } from 'react';
import { oneToABin, type Markers } from '../services/scan/markers';
import { useScanStore } from '../store/scan/scanStore';

export function useShownMarkers(): Markers {
  const markers = useScanStore((state) => state.markers);
  const freqsHz = useScanStore((state) => state.freqsHz);
  return useMemo(() => oneToABin(markers, freqsHz), [markers, freqsHz]);
}
