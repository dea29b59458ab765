import type { Span } from '../units';

/** Its level is not stored: it is read from each frame. */
export interface Marker {
  id: string;
  freqHz: number;
  createdAt: number;
}

const MARKER_IDS = ['M1', 'M2', 'M3', 'M4'];

/** Markers are listed oldest first, and a fifth replaces the oldest. */
export function withMarker(
  markers: readonly Marker[],
  freqHz: number,
  now: number,
): readonly Marker[] {
  if (markers.some((marker) => marker.freqHz === freqHz)) return markers;
  const kept = markers.slice(1 - MARKER_IDS.length);
  const [id] = MARKER_IDS.filter((free) => kept.every((marker) => marker.id !== free));
  return [...kept, { id, freqHz, createdAt: now }];
}

export function markersWithin(markers: readonly Marker[], { startHz, stopHz }: Span): Marker[] {
  return markers.filter(({ freqHz }) => freqHz >= startHz && freqHz <= stopHz);
}
