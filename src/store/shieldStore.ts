import { create } from 'zustand';
import { useSavedStore } from './saved/savedStore';
import { useScanStore } from './scan/scanStore';
import { useToastStore } from './views/toastStore';
import { useViewStore } from './views/viewStore';

interface Touch {
  x: number;
  y: number;
  at: number;
}

/** A change that comes later than this after a touch began is not that tap's doing. */
const TAP_MS = 500;

interface Shield {
  touch?: Touch;
  /** Where a second tap is being swallowed. */
  shielded?: Touch;
  /** From here down, a new marker's label comes up under the finger. */
  labelsTop: number;
}

export const useShieldStore = create<Shield>(() => ({ labelsTop: Infinity }));

export function noteTouch(x: number, y: number): void {
  useShieldStore.setState({ touch: { x, y, at: Date.now() } });
}

export function lowerShield(): void {
  useShieldStore.setState({ shielded: undefined });
}

function raiseIf(isUnder: (touch: Touch) => boolean): void {
  const { touch } = useShieldStore.getState();
  if (touch && Date.now() - touch.at < TAP_MS && isUnder(touch))
    useShieldStore.setState({ shielded: touch });
}

// All that a tap can open or close under the finger.
useViewStore.subscribe(() => raiseIf(() => true));
useToastStore.subscribe((now, before) => raiseIf(() => now.toasts.length < before.toasts.length));
useSavedStore.subscribe((now, before) => raiseIf(() => now.exports !== before.exports));
useScanStore.subscribe((now, before) =>
  raiseIf(({ y }) => now.markers !== before.markers && y >= useShieldStore.getState().labelsTop),
);
