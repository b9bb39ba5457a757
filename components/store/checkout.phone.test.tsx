import type { Order } from '@ptarmigan/domain/store/order';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';

import { AccountContext } from '@/hooks/useAccount';
import { AppContext, type AppContextValue } from '@/hooks/useApp';
import { NetworkError } from '@/services/api/errors';
import { writeSession } from '@/services/storage/sessionStorage';
import { createAppStores } from '@/state/createAppStores';
import { buildCartItem } from '@/test/support/storeFixtures';
import { createTestPhone } from '@/test/support/testPhone';

import { CheckoutScreen } from './CheckoutScreen';
import { OrderScreen } from './OrderScreen';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-router', () => ({
  router: { replace: jest.fn() },
  useLocalSearchParams: () => ({ id: 'order-1' }),
  usePathname: () => '/order/order-1',
  useNavigation: () => ({ isFocused: () => true }),
  useFocusEffect: (effect: () => void) => jest.requireActual('react').useEffect(effect, [effect]),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const ORDER: Order = {
  id: 'order-1',
  userId: 'account-1',
  items: [buildCartItem('FISH', { name: 'Fishing licence' })],
  total: 2000,
  status: 'awaiting_payment',
  paymentRef: null,
  paymentUrl: 'https://api.example.test/pay/token',
  declaration: { residency: 'resident', signature: 'Ada Sorensen' },
  credentialIds: [],
  createdAt: '2027-07-10T20:00:00.000Z',
  paidAt: null,
};

/** Renders for an account with a full cart, whose every request is answered with ORDER. */
async function renderScreen(element: ReactNode) {
  const { services, storage } = createTestPhone('');
  const sendRequest = jest.spyOn(services.api, 'sendRequest').mockResolvedValue(ORDER);
  const fetchSnapshot = jest
    .spyOn(services.api, 'fetchSnapshot')
    .mockRejectedValue(new NetworkError('unreachable'));
  await writeSession(services.records, ORDER.userId, { user: null, token: 'token' });
  const stores = createAppStores(services);
  await stores.loadStartupState();
  const account = stores.session.getState().account!;
  await account.loadFromStorage();
  await account.orders.getState().addToCart(ORDER.items, ORDER.declaration);

  jest.useFakeTimers();
  render(
    <AppContext value={{ services, stores } as AppContextValue}>
      <AccountContext value={account}>{element}</AccountContext>
    </AppContext>,
  );
  await act(async () => {});
  return { fetchSnapshot, sendRequest, storage };
}

afterEach(() => jest.useRealTimers());

test('the order id is in storage when the payment page opens', async () => {
  const { storage } = await renderScreen(<CheckoutScreen />);
  let storedText = '';
  jest.mocked(openURL).mockImplementation(async () => {
    storedText = [...storage.items.values()].join();
    return true;
  });

  const button = screen.getByLabelText('Continue to payment');
  await act(async () => fireEvent.press(button));

  expect(openURL).toHaveBeenCalledWith(ORDER.paymentUrl);
  expect(storedText).toContain(ORDER.id);
});

test('an open order is polled at once and then every 3 s', async () => {
  const { sendRequest } = await renderScreen(<OrderScreen />);

  await act(() => jest.advanceTimersByTimeAsync(9000));

  expect(sendRequest).toHaveBeenCalledTimes(4);
});

test('an order tells of the items that are still in the cart', async () => {
  await renderScreen(<OrderScreen />);

  expect(screen.getByText('1 item still in your cart')).toBeOnTheScreen();
});

test('polling stops when the order closes', async () => {
  const { sendRequest } = await renderScreen(<OrderScreen />);
  sendRequest.mockResolvedValue({ ...ORDER, status: 'failed', paymentUrl: null });

  await act(() => jest.advanceTimersByTimeAsync(3000));
  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(screen.getByText('Payment declined')).toBeOnTheScreen();
  expect(sendRequest).toHaveBeenCalledTimes(2);
});

test('Retry fetches a licence that was issued but did not reach the phone', async () => {
  const { sendRequest, fetchSnapshot } = await renderScreen(<OrderScreen />);
  sendRequest.mockResolvedValue({
    ...ORDER,
    status: 'fulfilled',
    paymentUrl: null,
    credentialIds: ['1'],
  });
  await act(() => jest.advanceTimersByTimeAsync(3000));
  fetchSnapshot.mockClear();

  const button = screen.getByText('Retry');
  await act(async () => fireEvent.press(button));

  expect(fetchSnapshot).toHaveBeenCalledWith(expect.objectContaining({ path: '/credentials' }));
});
