import { useEffect, useState } from 'react';

/**
 * False for a view's first paint, so that it can leave its costly parts for the second. A deferred
 * value would not do: each new frame restarts its render, and on a slow phone it never ends.
 */
export function useHasPainted(): boolean {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    // An animation frame runs just before its paint, and a timer set in it just after.
    let timer: ReturnType<typeof setTimeout> | undefined;
    const request = requestAnimationFrame(() => (timer = setTimeout(() => setHasPainted(true))));
    return () => {
      cancelAnimationFrame(request);
      clearTimeout(timer);
    };
  }, []);
  return hasPainted;
}
