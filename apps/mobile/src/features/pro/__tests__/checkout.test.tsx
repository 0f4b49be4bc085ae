import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { phone } from '../../../../__tests__/support/phone';
import { NO_ENTITLEMENT } from '../billing';
import { useEntitlement, useEntitlementChecks, useIsPro } from '../entitlement';
import { billing } from '../localBilling';
import { Paywall } from '../Paywall';

jest.mock('../../../ui/TopBar', () => ({ TopBar: () => null }));

const DAY = 24 * 60 * 60 * 1000;
const LIFETIME = { ...NO_ENTITLEMENT, pro: true, productId: 'lifetime' };
const onUnlocked = jest.fn();

const stored = () => useEntitlement.getState().entitlement;
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

async function openPaywall() {
  render(
    <QueryClientProvider client={new QueryClient()}>
      <Paywall onUnlocked={onUnlocked} />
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
