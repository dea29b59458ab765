// A tap is answered in the first paint after it, and what is costly follows in later ones. A deferred
// value would not do: each new frame restarts its render, and on a slow phone it never ends.
import { useEffect, useState } from 'react';

/** An animation frame runs just before its paint, and a timer set in it just after. */
function afterPaint(action: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const request = requestAnimationFrame(() => (timer = setTimeout(action)));
  return () => {
    cancelAnimationFrame(request);
    clearTimeout(timer);
  };
}

/** Counts a view's paints up to `last`, so that it can mount its parts one paint at a time. */
export function usePaints(last: number): number {
  const [paints, setPaints] = useState(0);
  useEffect(
    () => (paints < last ? afterPaint(() => setPaints(paints + 1)) : undefined),
    [paints, last],
  );
  return paints;
}

/** Follows a value one paint behind. */
export function useAfterPaint<Value>(value: Value): Value {
  const [painted, setPainted] = useState(value);
  useEffect(
    () => (value === painted ? undefined : afterPaint(() => setPainted(value))),
    [value, painted],
  );
  return painted;
}
