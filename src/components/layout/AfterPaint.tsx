import { startTransition, useEffect, useState, type ReactNode } from 'react';

/**
 * `value`, once the frame that brought it has been shown. `useDeferredValue` starts at once, and so holds that frame up.
 * A value that is made anew on each draw would never settle.
 */
export function useAfterPaint<T>(value: T, initial: T = value): T {
  const [settled, settle] = useState(initial);
  useEffect(() => {
    if (settled === value) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => startTransition(() => settle(value)));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [settled, value]);
  return settled;
}

interface Props {
  /** It is in sight after all. */
  atOnce?: boolean;
  children: ReactNode;
}

/** For what lies out of sight: it is drawn, and redrawn, a frame after the rest. */
export function AfterPaint({ atOnce, children }: Props): ReactNode {
  const settled = useAfterPaint(children, atOnce ? children : null);
  return atOnce ? children : settled;
}
