import { create } from 'zustand';
import { nearestBin } from '../services/spectrum/bins';
import type { Span } from '../services/units';
import { useScanStore } from './scanStore';

/** Its level is not stored: it is read from each frame. */
export interface Marker {
  id: string;
  freqHz: number;
  createdAt: number;
}

const MARKER_IDS = ['M1', 'M2', 'M3', 'M4'];

/** Oldest first. */
export const useMarkerStore = create<{ markers: Marker[] }>(() => ({ markers: [] }));

function change(update: (markers: Marker[]) => Marker[]): void {
  useMarkerStore.setState(({ markers }) => ({ markers: update(markers) }));
}

function snap(freqHz: number): number | undefined {
  const freqsHz = useScanStore.getState().frame?.freqsHz;
  return freqsHz?.[nearestBin(freqsHz, freqHz)];
}

export function placeMarker(nearHz: number): void {
  const freqHz = snap(nearHz);
  if (freqHz === undefined) return;
  change((markers) => {
    if (markers.some((marker) => marker.freqHz === freqHz)) return markers;
    const kept = markers.slice(1 - MARKER_IDS.length);
    const [id] = MARKER_IDS.filter((free) => kept.every((marker) => marker.id !== free));
    return [...kept, { id, freqHz, createdAt: Date.now() }];
  });
}

export function moveMarker(id: string, nearHz: number): void {
  const freqHz = snap(nearHz);
  if (freqHz === undefined) return;
  change((markers) => markers.map((marker) => (marker.id === id ? { ...marker, freqHz } : marker)));
}

/** For when the bins have changed. */
export function snapMarkers(): void {
  for (const { id, freqHz } of useMarkerStore.getState().markers) moveMarker(id, freqHz);
}

export function removeMarker(id: string): void {
  change((markers) => markers.filter((marker) => marker.id !== id));
}

export function keepMarkersWithin({ startHz, stopHz }: Span): void {
  change((markers) => markers.filter(({ freqHz }) => freqHz >= startHz && freqHz <= stopHz));
}
