import { startTransition, useEffect, useState } from 'react';

const DELAY_MS = 100;

/**
 * False until shortly after the first frame, for work that must not delay that frame. With
 * `isInterruptible`, a long render yields to taps, but frequent updates can postpone it.
 */
export function useAfterFirstFrame({
  isInterruptible = false,
}: { isInterruptible?: boolean } = {}): boolean {
  const [isAfterFirstFrame, setIsAfterFirstFrame] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => {
      if (isInterruptible) startTransition(() => setIsAfterFirstFrame(true));
      else setIsAfterFirstFrame(true);
    }, DELAY_MS);
    return () => clearTimeout(timer);
  }, [isInterruptible]);
  return isAfterFirstFrame;
}
