import { startTransition, useEffect, useState } from 'react';

const DELAY_MS = 100;

/** False until shortly after the first frame, for work that must not delay that frame. */
export function useAfterFirstFrame(): boolean {
  const [isAfterFirstFrame, setIsAfterFirstFrame] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setIsAfterFirstFrame(true)), DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isAfterFirstFrame;
}
