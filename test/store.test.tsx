import { act, fireEvent, screen } from '@testing-library/react-native';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { haptics } from '../services/device/haptics';
import { paymentServerAt } from '../services/device/paymentServer';
import { buyersPhone } from './support/buyersPhone';
import { openApp } from './support/openApp';

beforeEach(() => void addNetworkStateListener.mockClear());

test("with the device's own billing, the Store says that buying is unavailable", async () => {
  openApp('/store');
  expect(await screen.findByText('الشراء غير متاح في هذه النسخة')).toBeTruthy();
  expect(screen.queryByText(/^اشترِ/)).toBeNull();
});

test('once the phone reconnects, a pack can be bought, with a haptic', async () => {
  getNetworkStateAsync.mockResolvedValueOnce({ isConnected: false });
  const { billing, paymentServer } = buyersPhone();
  const success = jest.fn();
  openApp('/store', { billing, paymentServer, haptics: { ...haptics, success } });
  await screen.findByText(/يلزم الاتصال/);

  await act(async () => {
    for (const [listener] of addNetworkStateListener.mock.calls) listener({ isConnected: true });
  });
  fireEvent.press(await screen.findByText('اشترِ ٥٠٠ أمر'));
  fireEvent.press(await screen.findByText('تابع إلى الدفع'));
  expect(await screen.findByText('٥٨٠')).toBeTruthy();
  expect(success).toHaveBeenCalledTimes(1);
});

test("the server's refusal is read, and a proxy's error is not taken for one", async () => {
  const refusal = { ok: false, reason: 'refunded' };
  const fetch = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValueOnce({ status: 422, json: async () => refusal })
    .mockResolvedValueOnce({ status: 403, json: async () => ({ ok: false, reason: 'blocked' }) });
  const { confirm } = paymentServerAt('http://127.0.0.1:3000/');

  expect(await confirm({})).toEqual(refusal);
  await expect(confirm({})).rejects.toThrow();
  expect(fetch.mock.calls[0][0]).toBe('http://127.0.0.1:3000/payments/confirm');
});
