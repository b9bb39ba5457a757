import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform, ToastAndroid } from 'react-native';

const SECOND_BACK_TIMEOUT_MS = 2000;

/** Android's back gesture is an edge swipe that cannot be disabled, so it has to be made twice. */
export function useDoubleBackGuard(): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      let lastBackTimeMs = -Infinity;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        const isFirstBack = performance.now() - lastBackTimeMs > SECOND_BACK_TIMEOUT_MS;
        lastBackTimeMs = performance.now();
        if (isFirstBack) ToastAndroid.show('Go back again to close', ToastAndroid.SHORT);
        return isFirstBack;
      });
      return () => subscription.remove();
    }, []),
  );
}
