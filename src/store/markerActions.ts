import { withMarker } from '../services/scan/markers';
import { nearestBin } from '../services/spectrum/bins';
import { liveScan } from './scanOwner';
import { useScanStore } from './scanStore';

function snap(freqHz: number): number | undefined {
  const { freqsHz } = useScanStore.getState();
  return freqsHz?.[nearestBin(freqsHz, freqHz)];
}

export function placeMarker(nearHz: number): void {
  const freqHz = snap(nearHz);
  if (freqHz === undefined) return;
  liveScan().changeMarkers((markers) => withMarker(markers, freqHz, Date.now()));
}

export function moveMarker(id: string, nearHz: number): void {
  const freqHz = snap(nearHz);
  if (freqHz === undefined) return;
  liveScan().changeMarkers((markers) =>
    markers.map((it) => (it.id === id ? { ...it, freqHz } : it)),
  );
}

export function removeMarker(id: string): void {
  liveScan().changeMarkers((markers) => markers.filter((marker) => marker.id !== id));
}
