import { useEffect, useState } from 'react';

/**
 * Counts a view's paints up to `last`, so that it can mount its parts one paint at a time. A deferred
 * value would not do: each new frame restarts its render, and on a slow phone it never ends.
 */
export function usePaints(last: number): number {
  const [paints, setPaints] = useState(0);
  useEffect(() => {
    if (paints === last) return;
    // An animation frame runs just before its paint, and a timer set in it just after.
    let timer: ReturnType<typeof setTimeout> | undefined;
    const request = requestAnimationFrame(() => (timer = setTimeout(() => setPaints(paints + 1))));
    return () => {
      cancelAnimationFrame(request);
      clearTimeout(timer);
    };
  }, [paints, last]);
  return paints;
}
