import type { Order } from '@ptarmigan/domain/store/order';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';

import { AccountContext } from '@/hooks/useAccount';
import { AppContext, type AppContextValue } from '@/hooks/useApp';
import { ApiError, NetworkError } from '@/services/api/errors';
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

const BUYER = {
  customerId: 'customer-1',
  customerNumber: '1',
  name: 'Ada Sorensen',
  dob: '1985-04-23',
  residency: 'resident',
  isOwn: true,
  isStartedInApp: false,
} as const;

const ORDER: Order = {
  id: 'order-1',
  userId: 'account-1',
  customerId: BUYER.customerId,
  customerName: BUYER.name,
  items: [buildCartItem('Licence', {}), buildCartItem('Tag', {})],
  total: 4000,
  refundStatus: null,
  status: 'awaiting_payment',
  paymentRef: null,
  paymentUrl: 'https://api.example.test/pay/token',
  declaration: { residency: 'resident', signature: 'Ada Sorensen' },
  credentialIds: [],
  createdAt: '2027-07-10T20:00:00.000Z',
  paidAt: null,
};

/** Renders for an account with a full cart, whose every order request is answered with ORDER. */
async function renderScreen(element: ReactNode) {
  const { services, storage } = createTestPhone('');
  const sendRequest = jest
    .spyOn(services.api, 'sendRequest')
    .mockImplementation(async ({ path }) =>
      path === '/products' ? { products: ORDER.items } : ORDER,
    );
  const fetchSnapshot = jest
    .spyOn(services.api, 'fetchSnapshot')
    .mockRejectedValue(new NetworkError('unreachable'));
  await writeSession(services.records, ORDER.userId, { user: null, token: 'token' });
  const stores = createAppStores(services);
  await stores.loadStartupState();
  const account = stores.session.getState().account!;
  await account.loadFromStorage();
  account.wallet.setState({ people: [BUYER] });
  const { customerId, items, declaration } = ORDER;
  await account.orders.getState().addToCart({ customerId, items, declaration });

  jest.useFakeTimers();
  render(
    <AppContext value={{ services, stores } as AppContextValue}>
      <AccountContext value={account}>{element}</AccountContext>
    </AppContext>,
  );
  await act(async () => {});
  return { fetchSnapshot, sendRequest, storage };
}

async function pressButton(label: string) {
  const button = screen.getByLabelText(label);
  await act(async () => fireEvent.press(button));
}

afterEach(() => jest.useRealTimers());

test('the order id is in storage when the payment page opens', async () => {
  const { storage } = await renderScreen(<CheckoutScreen />);
  let storedText = '';
  jest.mocked(openURL).mockImplementation(async () => {
    storedText = [...storage.items.values()].join();
    return true;
  });

  await pressButton('Continue to payment');

  expect(openURL).toHaveBeenCalledWith(ORDER.paymentUrl);
  expect(storedText).toContain(ORDER.id);
});

test('a double tap on Remove takes one item', async () => {
  await renderScreen(<CheckoutScreen />);

  await pressButton('Remove Licence');
  await pressButton('Remove Tag');

  expect(screen.getByLabelText('Remove Tag')).toBeOnTheScreen();
});

test('a refusal at checkout ends when an item is removed', async () => {
  const { sendRequest } = await renderScreen(<CheckoutScreen />);
  sendRequest.mockRejectedValueOnce(new ApiError(422, 'limit_reached', 'One tag is the limit.'));
  await pressButton('Continue to payment');
  expect(screen.getByText('One tag is the limit.')).toBeOnTheScreen();

  await pressButton('Remove Tag');

  expect(screen.queryByText('One tag is the limit.')).toBeNull();
});

test('an open order is polled at once and then every 3 s', async () => {
  const { sendRequest } = await renderScreen(<OrderScreen />);

  await act(() => jest.advanceTimersByTimeAsync(9000));

  expect(sendRequest).toHaveBeenCalledTimes(4);
});

test('an order tells of the items that are still in the cart', async () => {
  await renderScreen(<OrderScreen />);

  expect(screen.getByText('2 items not ordered yet')).toBeOnTheScreen();
});

test('polling stops when the order closes', async () => {
  const { sendRequest } = await renderScreen(<OrderScreen />);
  sendRequest.mockResolvedValue({ ...ORDER, status: 'failed', paymentUrl: null });

  await act(() => jest.advanceTimersByTimeAsync(3000));
  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(screen.getByText('Payment declined')).toBeOnTheScreen();
  expect(sendRequest).toHaveBeenCalledTimes(2);
});

test('an order says that its payment was refunded', async () => {
  const { sendRequest } = await renderScreen(<OrderScreen />);
  sendRequest.mockResolvedValue({ ...ORDER, status: 'failed', refundStatus: 'refunded' });

  await act(() => jest.advanceTimersByTimeAsync(3000));

  expect(screen.getByText('Payment refunded')).toBeOnTheScreen();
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
