import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useApp } from './useApp';

/** Synchronizes when the screen opens, if the last check is over a minute old. */
export function useSyncOnFocus(): void {
  const { scheduler } = useApp().stores;
  useFocusEffect(useCallback(() => void scheduler.runStaleTasks(), [scheduler]));
}
