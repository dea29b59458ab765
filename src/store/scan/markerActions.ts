import { withMarker, withMarkerMoved, type Markers, type Place } from '../../services/scan/markers';
import { placeOf, snapped } from '../../services/scan/snapping';
import type { Peak } from '../../services/spectrum/peaks/peakTracker';
import { useSavedStore } from '../saved/savedStore';
import { liveScan } from './scanOwner';
import { useScanStore } from './scanStore';

/** Where a finger is on the frequency axis, and how far from there it may have meant. */
export interface Aim {
  nearHz: number;
  reachHz: number;
}

type Change = (markers: Markers, place: Place, freqsHz: Float64Array) => Markers;

function changeAt(where: Aim | Peak, change: Change): void {
  const { freqsHz, frame, maxHoldDbm } = useScanStore.getState();
  if (!freqsHz) return;
  const heldDbm = useSavedStore.getState().toggles.maxHold ? maxHoldDbm : undefined;
  const place =
    'nearHz' in where
      ? snapped(where.nearHz, where.reachHz, freqsHz, frame?.allPeaks, heldDbm)
      : placeOf(where);
  liveScan().changeMarkers((markers) => change(markers, place, freqsHz));
}

export function placeMarker(where: Aim | Peak): void {
  changeAt(where, (markers, place, freqsHz) => withMarker(markers, place, freqsHz, Date.now()));
}

export function moveMarker(id: string, aim: Aim): void {
  changeAt(aim, (markers, place, freqsHz) => withMarkerMoved(markers, id, place, freqsHz));
}

export function removeMarker(id: string): void {
  liveScan().changeMarkers((markers) => markers.filter((marker) => marker.id !== id));
}
