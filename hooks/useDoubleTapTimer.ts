import { useEffect, useState } from 'react';

import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/theme';

interface DoubleTapTimer {
  /** True while a press may be the second half of a double tap. */
  isRunning: boolean;
  startTimer: () => void;
}

/** For a control that appears or moves under the finger that has just pressed something else. */
export function useDoubleTapTimer({ startsOnMount }: { startsOnMount: boolean }): DoubleTapTimer {
  const [isRunning, setIsRunning] = useState(startsOnMount);
  useEffect(() => {
    if (!isRunning) return;
    const timer = setTimeout(() => setIsRunning(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isRunning]);
  return { isRunning, startTimer: () => setIsRunning(true) };
}
