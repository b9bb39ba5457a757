import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useDoubleBackGuard } from './useDoubleBackGuard';

jest.mock('react-native/Libraries/Components/ToastAndroid/ToastAndroid', () => ({
  default: { show: () => {} },
}));
jest.mock('expo-router', () => ({
  useFocusEffect: (effect: () => void) => jest.requireActual('react').useEffect(effect, [effect]),
}));

test('on Android, the first back gesture is consumed and the second is not', () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  renderHook(useDoubleBackGuard);

  const results = addListener.mock.calls.flatMap(([, handleBack]) => [handleBack(), handleBack()]);
  expect(results).toEqual(Platform.OS === 'android' ? [true, false] : []);
});
