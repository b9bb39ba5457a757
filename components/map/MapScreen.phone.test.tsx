import { act, render, screen } from '@testing-library/react-native';

import { AppContext } from '@/hooks/useApp';
import { createAppStores } from '@/state/createAppStores';
import { createTestPhone } from '@/test/support/testPhone';

import { MapScreen } from './MapScreen';

jest.mock('expo-router', () => ({ useFocusEffect: jest.fn() }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

test('a build without a map shows a notice, search and Near me in its place', async () => {
  const { services } = createTestPhone('');
  render(
    <AppContext value={{ services, stores: createAppStores(services), device: { MapView: null } }}>
      <MapScreen />
    </AppContext>,
  );
  await act(async () => {});

  expect(screen.getByText('No map in this version')).toBeOnTheScreen();
  expect(screen.getByLabelText('Search places, units, hunts')).toBeOnTheScreen();
  expect(screen.getByLabelText('Near me')).toBeOnTheScreen();
});
