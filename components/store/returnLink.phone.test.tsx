import { act, render, screen } from '@testing-library/react-native';
import { ExpoRoot, router, Tabs } from 'expo-router';
import { Linking, Text } from 'react-native';

import * as rootLayout from '@/app/_layout';
import { AppContext, type AppContextValue } from '@/hooks/useApp';
import { createAppStores } from '@/state/createAppStores';
import { createTestPhone } from '@/test/support/testPhone';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `ptarmigan://${path}`,
}));
jest.mock('@/hooks/useSyncTriggers', () => ({ useSyncTriggers: () => {} }));

const ROUTE_MODULES: Record<string, object> = {
  './_layout.tsx': rootLayout,
  './(tabs)/_layout.tsx': { default: () => <Tabs /> },
  './(tabs)/index.tsx': { default: () => <Text>Wallet screen</Text> },
  './credential/[id].tsx': { default: () => <Text>Credential screen</Text> },
  './store/index.tsx': { default: () => <Text>Store screen</Text> },
  './order/[id].tsx': { default: () => <Text>Order screen</Text> },
};

/** Mounts the real root layout, and opens the store. */
async function openStore() {
  const { services } = createTestPhone('');
  const routes = Object.assign(<Module,>(path: string) => ROUTE_MODULES[path] as Module, {
    id: 'routes',
    keys: () => Object.keys(ROUTE_MODULES),
    resolve: (path: string) => path,
  });
  render(
    <AppContext value={{ services, stores: createAppStores(services) } as AppContextValue}>
      <ExpoRoot context={routes} location="/" />
    </AppContext>,
  );
  await screen.findByText('Wallet screen');
  await act(async () => router.navigate('/store'));
}

function openReturnLink() {
  const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  return act(async () => handleUrl({ url: 'ptarmigan://order/order-1' }));
}

test('the return link opens the order', async () => {
  await openStore();

  await openReturnLink();

  expect(screen.getByText('Order screen')).toBeOnTheScreen();
});

test('the return link adds no screen if the order is already open', async () => {
  await openStore();
  await act(async () => router.navigate('/order/order-1'));

  await openReturnLink();
  await act(async () => router.back());

  expect(screen.getByText('Store screen')).toBeOnTheScreen();
});

test('a second return link opens the order again', async () => {
  await openStore();
  await openReturnLink();
  await act(async () => router.dismissTo('/'));
  expect(screen.getByText('Wallet screen')).toBeOnTheScreen();

  await openReturnLink();

  expect(screen.getByText('Order screen')).toBeOnTheScreen();
});
