import { withMarker, withMarkerMoved, type Markers } from '../services/scan/markers';
import { snappedHz } from '../services/scan/snapping';
import { useSavedStore } from './savedStore';
import { liveScan } from './scanOwner';
import { useScanStore } from './scanStore';

/** Where a finger is on the frequency axis, and how far from there it may have meant. */
export interface Aim {
  nearHz: number;
  reachHz: number;
}

type Change = (markers: Markers, freqHz: number, freqsHz: Float64Array) => Markers;

/** A number is a frequency that needs no snapping. */
function changeAt(where: Aim | number, change: Change): void {
  const { freqsHz, frame, maxHoldDbm } = useScanStore.getState();
  if (!freqsHz) return;
  const heldDbm = useSavedStore.getState().toggles.maxHold ? maxHoldDbm : undefined;
  const freqHz =
    typeof where === 'number'
      ? where
      : snappedHz(where.nearHz, where.reachHz, freqsHz, frame?.allPeaks, heldDbm);
  liveScan().changeMarkers((markers) => change(markers, freqHz, freqsHz));
}

export function placeMarker(where: Aim | number): void {
  changeAt(where, (markers, freqHz, freqsHz) => withMarker(markers, freqHz, freqsHz, Date.now()));
}

export function moveMarker(id: string, aim: Aim): void {
  changeAt(aim, (markers, freqHz, freqsHz) => withMarkerMoved(markers, id, freqHz, freqsHz));
}

export function removeMarker(id: string): void {
  liveScan().changeMarkers((markers) => markers.filter((marker) => marker.id !== id));
}
