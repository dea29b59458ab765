import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

/**
 * Follows a value one paint behind, so that a tap is answered before what is costly is drawn. A
 * deferred value would not do: each new frame restarts its render, and on a slow phone it never ends.
 */
export function useAfterPaint<Value>(value: Value, first = value): Value {
  const [painted, setPainted] = useState(first);
  useEffect(() => {
    if (value === painted) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    // An animation frame runs just before its paint, and a timer set in it just after.
    const request = requestAnimationFrame(() => (timer = setTimeout(() => setPainted(value))));
    return () => {
      cancelAnimationFrame(request);
      clearTimeout(timer);
    };
  }, [value, painted]);
  return painted;
}

export function AfterPaint({ children }: PropsWithChildren): ReactNode {
  return useAfterPaint(true, false) && children;
}
