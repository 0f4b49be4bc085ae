import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';

import { phone } from '../../../../__tests__/support/phone';
import { NO_ENTITLEMENT } from '../billing';
import { useEntitlement, useEntitlementChecks, useIsPro } from '../entitlement';
import { billing } from '../localBilling';
import { Paywall } from '../Paywall';

const DAY = 24 * 60 * 60 * 1000;
const LIFETIME = { ...NO_ENTITLEMENT, pro: true, productId: 'lifetime' };
const onUnlocked = jest.fn();

const stored = () => useEntitlement.getState().entitlement;
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

async function openPaywall() {
  render(
    <QueryClientProvider client={new QueryClient()}>
      <NavigationContainer>
        <Paywall onUnlocked={onUnlocked} />
      </NavigationContainer>
    </QueryClientProvider>,
  );
  await pass(10);
}

async function startBuying() {
  await openPaywall();
  press('Start 7-day free trial');
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2030-01-10T12:00') });
  onUnlocked.mockClear();
  await phone.storage.clear();
  useEntitlement.setState({ entitlement: NO_ENTITLEMENT });
});

test('the annual plan gives a trial of 7 days', async () => {
  await startBuying();
  expect(screen.getByLabelText('Waiting for the store')).toBeTruthy();
  await pass(1000);
  expect(stored()).toMatchObject({ pro: true, productId: 'annual', isTrial: true });
  expect(stored().expiresAt - stored().lastVerifiedAt).toBe(7 * DAY);
  expect(onUnlocked).toHaveBeenCalledTimes(1);
});

test.each([
  ['monthly', '2030-02-10'],
  ['sixMonth', '2030-07-10'],
])('%s runs until %s, with no trial', async (productId, day) => {
  const buying = billing.purchase(productId);
  await pass(1000);
  const { expiresAt, isTrial } = (await buying).entitlement;
  expect(new Date(expiresAt).toDateString()).toBe(new Date(`${day}T12:00`).toDateString());
  expect(isTrial).toBe(false);
});

test.each([
  ['cancelled', async () => ({ status: 'cancelled' }), /Cancelled/],
  ['pending', async () => ({ status: 'pending' }), /pending/],
  ['error', async () => ({ status: 'error', message: 'Card declined.' }), /Card declined/],
  ['a rejection', () => Promise.reject(new Error('No signal.')), /No signal/],
])('%s shows a message and changes nothing', async (_name, answer, message) => {
  jest.spyOn(billing, 'purchase').mockImplementationOnce(answer);
  await startBuying();
  await pass(10);
  expect(screen.getByText(message)).toBeTruthy();
  expect(stored()).toEqual(NO_ENTITLEMENT);
  expect(onUnlocked).not.toHaveBeenCalled();
});

test('cancelling stops the local purchase', async () => {
  await startBuying();
  press('Cancel');
  await pass(5000);
  expect(screen.getByText(/Cancelled/)).toBeTruthy();
  expect(stored().pro).toBe(false);
  expect((await billing.currentEntitlement()).pro).toBe(false);
});

test('a cancelled purchase that still succeeds counts, and moves no screen', async () => {
  let answer;
  jest.spyOn(billing, 'purchase').mockReturnValueOnce(new Promise((done) => (answer = done)));
  await startBuying();
  press('Cancel');
  await act(async () => answer({ status: 'success', entitlement: LIFETIME }));
  expect(stored()).toEqual(LIFETIME);
  expect(screen.queryByText(/Cancelled/)).toBeNull();
  expect(onUnlocked).not.toHaveBeenCalled();
});

test('Restore brings back a purchase that the app had lost', async () => {
  void billing.purchase('lifetime');
  await pass(1000);
  await openPaywall();
  press('Restore purchases');
  await pass(1000);
  expect(stored()).toMatchObject({ pro: true, productId: 'lifetime', expiresAt: null });
  expect(screen.getByRole('button', { name: 'You have Pro for life' })).toBeDisabled();
});

async function buy(productId) {
  const buying = billing.purchase(productId);
  await pass(1000);
  const { entitlement } = await buying;
  useEntitlement.setState({ entitlement });
  return entitlement;
}

test('the paywall marks the current plan, and the next one starts where it ends', async () => {
  await buy('sixMonth');
  await openPaywall();
  expect(screen.queryByText(/free trial/)).toBeNull();
  fireEvent.press(screen.getByRole('radio', { name: /Current plan/ }));
  expect(screen.getByRole('button', { name: 'This is your current plan' })).toBeDisabled();
  fireEvent.press(screen.getByRole('radio', { name: /Annual/ }));
  press('Buy for $29.99 a year');
  await pass(1000);
  expect(new Date(stored().expiresAt).toDateString()).toBe('Thu Jul 10 2031');
});

const PLANS = ['monthly', 'sixMonth', 'annual', 'lifetime'];

test.each(PLANS.flatMap((first) => PLANS.map((second) => [first, second])))(
  'after %s, %s is no trial and shortens nothing',
  async (first, second) => {
    const [before, after] = [await buy(first), await buy(second)];
    expect(after.expiresAt ?? Infinity).toBeGreaterThanOrEqual(before.expiresAt ?? Infinity);
    expect(after.isTrial).toBe(false);
  },
);

test.each([8, 30])('%i days after a trial began, Restore says that it has ended', async (days) => {
  await buy('annual');
  await pass(days * DAY);
  await openPaywall();
  press('Restore purchases');
  await pass(1000);
  expect(screen.getByText(/No active purchase.*trial ended on Jan 17, 2030/)).toBeTruthy();
  expect(screen.queryByText(/7-day/)).toBeNull();
  expect(onUnlocked).not.toHaveBeenCalled();
});

test('the paywall links to the build’s privacy policy and terms', async () => {
  const urls = { privacyUrl: 'https://example.org/privacy', termsUrl: 'https://example.org/terms' };
  Object.assign(phone.build, urls);
  Linking.openURL.mockResolvedValue(true);
  await openPaywall();
  for (const name of ['Privacy policy', 'Terms of use'])
    fireEvent.press(screen.getByRole('link', { name }));
  expect(Linking.openURL.mock.calls.flat()).toEqual(Object.values(urls));
});

test('offline, Pro lasts through the grace, and the store renews it when back', async () => {
  const expiresAt = Date.now();
  useEntitlement.setState({ entitlement: { ...LIFETIME, productId: 'monthly', expiresAt } });
  const asking = jest.spyOn(billing, 'currentEntitlement').mockRejectedValue(new Error('Offline'));
  const { result } = renderHook(() => (useEntitlementChecks(), useIsPro()));
  const returnAfter = async (days) => {
    await pass(days * DAY);
    await act(async () => AppState.addEventListener.mock.lastCall[1]('active'));
  };

  await returnAfter(6);
  expect(result.current).toBe(true);
  await returnAfter(2);
  expect(result.current).toBe(false);
  asking.mockResolvedValue({ ...stored(), expiresAt: expiresAt + 30 * DAY });
  await returnAfter(1);
  expect(result.current).toBe(true);
  asking.mockRestore();
});
