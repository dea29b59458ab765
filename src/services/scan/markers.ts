import { nearestBin } from '../spectrum/maths/bins';
import type { Span } from '../units';

/** It keeps the frequency that the user chose. Its level is read from each frame's nearest bin. */
export interface Marker {
  id: string;
  freqHz: number;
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
  freqHz: number,
  freqsHz: Float64Array,
  now: number,
): Markers {
  if (markerOnBin(markers, freqHz, freqsHz)) return markers;
  const kept = markers.slice(1 - MARKER_IDS.length);
  const [id] = MARKER_IDS.filter((free) => kept.every((marker) => marker.id !== free));
  return [...kept, { id, freqHz, createdAt: now }];
}

export function withMarkerMoved(
  markers: Markers,
  id: string,
  freqHz: number,
  freqsHz: Float64Array,
): Markers {
  if (markerOnBin(markers, freqHz, freqsHz)) return markers;
  return markers.map((marker) => (marker.id === id ? { ...marker, freqHz } : marker));
}

export function markersWithin(markers: Markers, { startHz, stopHz }: Span): Markers {
  return markers.filter(({ freqHz }) => freqHz >= startHz && freqHz <= stopHz);
}

/** On coarser bins two markers may meet. The newer is then left out, until the bins part them. */
export function oneToABin(markers: Markers, freqsHz?: Float64Array): Markers {
  return markers.filter((it) => !freqsHz || markerOnBin(markers, it.freqHz, freqsHz) === it);
}
