import { create } from 'zustand';

export interface Point {
  x: number;
  y: number;
}

/** Where the screen was last touched, and where a second tap is being swallowed. */
export const useShieldStore = create<{ lastTouch?: Point; shielded?: Point }>(() => ({}));

/** For a tap that changes what lies under the finger: a second one must not reach the new thing. */
export function shieldFromSecondTap(): void {
  useShieldStore.setState(({ lastTouch }) => ({ shielded: lastTouch && { ...lastTouch } }));
}

export function shielded(onPress: () => void): () => void {
  return () => {
    shieldFromSecondTap();
    onPress();
  };
}
