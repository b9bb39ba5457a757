import { useEffect, useState } from 'react';

import { useApp } from './useApp';

const REFRESH_INTERVAL_MS = 2000;

/** The phone's free space, or null while it is unknown. Polled, because other apps change it too. */
export function useFreeBytes(): number | null {
  const { files } = useApp().services;
  const [freeBytes, setFreeBytes] = useState<number | null>(null);

  useEffect(() => {
    function refreshFreeBytes(): void {
      files.getFreeBytes().then(setFreeBytes, () => setFreeBytes(null));
    }
    refreshFreeBytes();
    const timer = setInterval(refreshFreeBytes, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [files]);

  return freeBytes;
}
