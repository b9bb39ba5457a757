import { useRef, useState } from 'react';

import { getErrorMessage } from '@/services/errorMessage';

interface AsyncAction {
  /** Does nothing while a run is in progress, so a double tap runs `action` once. */
  runAction: () => void;
  isRunning: boolean;
  /** Why the last run failed, or null. */
  errorMessage: string | null;
}

export function useAsyncAction(action: () => Promise<unknown>): AsyncAction {
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isRunningRef = useRef(false);

  function runAction(): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorMessage(null);
    action()
      .catch((error: unknown) => setErrorMessage(getErrorMessage(error)))
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { runAction, isRunning, errorMessage };
}
