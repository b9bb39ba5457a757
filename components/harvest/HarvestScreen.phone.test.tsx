import { HARVEST_TYPES } from '@ptarmigan/domain/harvests/harvest';
import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { Keyboard } from 'react-native';

import { PhoneDateInput } from '@/device/phone/PhoneDateInput';
import { AccountContext } from '@/hooks/useAccount';
import { AppContext } from '@/hooks/useApp';
import { writeSession } from '@/services/storage/sessionStorage';
import { createAppStores } from '@/state/createAppStores';
import { createLocationStore } from '@/state/locationStore';
import '@/test/support/configurePropertyTests';
import { buildHarvest } from '@/test/support/harvestFixtures';
import { createTestPhone } from '@/test/support/testPhone';

import { HarvestScreen } from './HarvestScreen';

jest.mock('expo-router', () => ({
  router: { dismissTo: jest.fn() },
  useLocalSearchParams: () => ({ id: 'harvest-1' }),
  useNavigation: jest.fn(),
  useFocusEffect: jest.fn(),
}));
jest.mock('expo-router/react-navigation', () => ({ usePreventRemove: jest.fn() }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => () => null);

const DRAFT = buildHarvest({ id: 'harvest-1', userId: 'account-1', notes: 'By the river' });
const DRAFT_KEY = 'account/account-1/harvest/harvest-1';

function serializeDraft(damage: object) {
  return JSON.stringify({ version: 1, data: { ...DRAFT, ...damage } });
}

/** Opens a stored record. The session has no token, so the app makes no request. */
async function openRecord(text: string) {
  const { services, storage } = createTestPhone('');
  await writeSession(services.records, DRAFT.userId, { user: null, token: null });
  storage.items.set(DRAFT_KEY, text);
  const stores = createAppStores(services, () => createLocationStore());
  await stores.loadStartupState();
  const { account } = stores.session.getState();
  await account?.loadFromStorage();

  render(
    <AppContext value={{ services, stores, device: { DateInput: PhoneDateInput, MapView: null } }}>
      <AccountContext value={account}>
        <HarvestScreen />
      </AccountContext>
    </AppContext>,
  );
  await act(async () => {});
  return storage;
}

function pressButton(name: string | RegExp) {
  const button = screen.getByLabelText(name);
  return act(async () => fireEvent.press(button));
}

test('a partial draft opens with every bad field marked', async () => {
  await openRecord(
    serializeDraft({ species: undefined, date: '2026-13-45', count: 'many', sex: 7 }),
  );

  expect(screen.getByText('Choose a species.')).toBeOnTheScreen();
  expect(screen.getByText('Choose the date of the harvest.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a count from 1 to 99.')).toBeOnTheScreen();
  expect(screen.getByText(/^The saved value could not be read/)).toBeOnTheScreen();
});

test('a corrupt draft keeps its other fields', async () => {
  await openRecord(serializeDraft({ count: 'many' }));
  expect(screen.getByDisplayValue('By the river')).toBeOnTheScreen();
});

test('a refused Submit closes the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await openRecord(serializeDraft({ count: 0 }));

  await pressButton('Submit');

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('the count’s number pad has a Done key', async () => {
  await openRecord(serializeDraft({}));
  expect(screen.getByLabelText('Count')).toHaveProp('enterKeyHint', 'done');
});

test('any damaged draft opens and can be deleted', async () => {
  const badValue = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.constantFrom(undefined, null, '', 'constructor', '2026-02-30', '9999-12-31', -1, 1e308),
    fc.constantFrom(...HARVEST_TYPES, 'moose', 'brown-bear'),
  );
  const damagedText = fc.oneof(
    {
      weight: 8,
      arbitrary: fc
        .dictionary(fc.constantFrom(...Object.keys(DRAFT)), badValue, { minKeys: 1 })
        .map(serializeDraft),
    },
    fc.nat(200).map((length) => serializeDraft({}).slice(0, length)),
    fc.record({ version: fc.nat(2), data: fc.jsonValue() }).map((value) => JSON.stringify(value)),
  );

  const property = fc.asyncProperty(damagedText, async (text) => {
    const storage = await openRecord(text);
    await pressButton(/^Delete (unreadable )?record$/);
    await pressButton('Delete');
    expect(storage.items.has(DRAFT_KEY)).toBe(false);
  });
  await fc.assert(property.afterEach(cleanup), { numRuns: 60 });
});
