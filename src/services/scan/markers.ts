import { nearestBin } from '../spectrum/maths/bins';
import type { Span } from '../units';

/** A frequency that the user chose. One on a peak reads that peak, and any other its nearest bin. */
export interface Place {
  freqHz: number;
  isOnPeak: boolean;
}

export interface Marker extends Place {
  id: string;
  createdAt: number;
}

/** Oldest first. */
export type Markers = readonly Marker[];

const MARKER_IDS = ['M1', 'M2', 'M3', 'M4'];

function markerOnBin(markers: Markers, freqHz: number, freqsHz: Float64Array): Marker | undefined {
  const bin = nearestBin(freqsHz, freqHz);
  return markers.find((marker) => nearestBin(freqsHz, marker.freqHz) === bin);
}

/** A fifth replaces the oldest. */
export function withMarker(
  markers: Markers,
  place: Place,
  freqsHz: Float64Array,
  now: number,
): Markers {
  if (markerOnBin(markers, place.freqHz, freqsHz)) return markers;
  const kept = markers.slice(1 - MARKER_IDS.length);
  const [id] = MARKER_IDS.filter((free) => kept.every((marker) => marker.id !== free));
  return [...kept, { ...place, id, createdAt: now }];
}

export function withMarkerMoved(
  markers: Markers,
  id: string,
  place: Place,
  freqsHz: Float64Array,
): Markers {
  if (markerOnBin(markers, place.freqHz, freqsHz)) return markers;
  return markers.map((marker) => (marker.id === id ? { ...marker, ...place } : marker));
}

export function markersWithin(markers: Markers, { startHz, stopHz }: Span): Markers {
  return markers.filter(({ freqHz }) => freqHz >= startHz && freqHz <= stopHz);
}

/** On coarser bins two markers may meet. The newer is then left out, until the bins part them. */
export function oneToABin(markers: Markers, freqsHz?: Float64Array): Markers {
  return markers.filter((it) => !freqsHz || markerOnBin(markers, it.freqHz, freqsHz) === it);
}
