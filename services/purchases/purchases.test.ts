import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { PENDING_MS } from '../../dev/testCards';
import { buyersPhone } from '../../test/support/buyersPhone';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test("the credit is the server's figure, not the quantity asked for", async () => {
  const phone = buyersPhone();
  vi.spyOn(phone.paymentServer, 'confirm').mockResolvedValue({ ok: true, credited: 74 });
  const app = phone.launch();
  await app.buy(37);
  expect(await app.balance()).toBe(154);
  expect(app.state.get()).toMatchObject({ credited: 74, unpaid: 0, progress: null });
});

test('a double tap opens one payment sheet', async () => {
  const phone = buyersPhone();
  const app = phone.launch();
  await Promise.all([app.buy(37), app.buy(37), app.resume()]);
  expect(phone.sheets).toEqual([37]);
  expect(await app.balance()).toBe(117);
});

test.each([
  ['offline', (phone) => vi.spyOn(phone.network, 'isOnline').mockResolvedValue(false)],
  ['walletUnreadable', (phone) => vi.spyOn(phone.vault, 'read').mockRejectedValue(new Error())],
])('no payment starts when the phone is %s', async (interruption, spoil) => {
  const phone = buyersPhone();
  spoil(phone);
  const app = phone.launch();
  await app.buy(37);
  expect(phone.sheets).toEqual([]);
  expect(app.state.get()).toMatchObject({ interruption, credited: 0 });
});

test('cancelling a split order keeps the parts that were paid', async () => {
  const phone = buyersPhone({ card: 'confirms' }, { error: 'cancelled' });
  const app = phone.launch();
  await app.buy(2537);
  expect(phone.sheets).toEqual([2000, 500]);
  expect(app.state.get()).toMatchObject({ credited: 2000, unpaid: 537, interruption: 'cancelled' });
  expect(await app.balance()).toBe(2080);
});

test('after ten seconds of silence the payment waits, and a later launch credits it', async () => {
  const phone = buyersPhone({ card: 'stalls' });
  const app = phone.launch();
  void app.buy(37);
  await vi.advanceTimersByTimeAsync(9999);
  expect(app.state.get().progress.step).toBe('confirming');
  await vi.advanceTimersByTimeAsync(1);
  expect(app.state.get()).toMatchObject({ progress: null, waiting: { reason: 'unconfirmed' } });
  expect(await app.balance()).toBe(80);

  // The saved reference is enough, even if the store cannot be asked.
  vi.spyOn(phone.billing, 'pendingRef').mockRejectedValue(new Error());
  const relaunched = phone.launch();
  await relaunched.resume();
  expect(await relaunched.balance()).toBe(117);
});

test('an unsettled payment is settled in place of a new one', async () => {
  const phone = buyersPhone();
  const outage = vi.spyOn(phone.paymentServer, 'confirm').mockRejectedValue(new Error());
  const app = phone.launch();
  await app.buy(37);
  await app.buy(37);
  outage.mockRestore();
  await app.buy(37);
  expect(phone.sheets).toEqual([37]);
  expect(app.state.get()).toMatchObject({ credited: 37, waiting: null });
});

test('a pending payment lets others through, and is credited once it is paid', async () => {
  const app = buyersPhone({ card: 'pends' }).launch();
  await app.buy(37);
  await app.buy(100);
  expect(app.state.get()).toMatchObject({ credited: 100, waiting: { reason: 'payment_pending' } });

  vi.advanceTimersByTime(PENDING_MS);
  await app.resume();
  expect(app.state.get().waiting).toBeNull();
  expect(await app.balance()).toBe(217);
});

test('a credit that could not be saved is kept for another try', async () => {
  const phone = buyersPhone();
  const app = phone.launch();
  await app.balance();
  const fullDisk = vi.spyOn(phone.vault, 'write').mockRejectedValue(new Error());
  await app.buy(37);
  expect(app.state.get()).toMatchObject({ credited: 0, waiting: { reason: 'unsaved' } });
  fullDisk.mockRestore();
  await app.resume();
  expect(await app.balance()).toBe(117);
});

test('a refunded payment earns nothing, ends the order and is finished', async () => {
  const phone = buyersPhone({ card: 'refuses' });
  const app = phone.launch();
  await app.buy(137);
  expect(app.state.get().refused.reason).toBe('refunded');
  expect(phone.sheets).toEqual([100]);
  expect(await app.balance()).toBe(80);
  expect(await phone.billing.pendingRef([])).toBeNull();
});

test('a payment refused by mistake blocks nothing, and is credited once that is mended', async () => {
  const phone = buyersPhone();
  const { confirm } = phone.paymentServer;
  phone.paymentServer.confirm = async (request, signal) =>
    request.quantity === 37 ? { ok: false, reason: 'unknown_product' } : confirm(request, signal);
  const app = phone.launch();
  await app.buy(37);
  expect(app.state.get().refused.reason).toBe('unknown_product');
  await app.buy(100);
  expect(app.state.get()).toMatchObject({ credited: 100, refused: null });

  phone.paymentServer.confirm = confirm;
  await app.resume();
  expect(await app.balance()).toBe(217);
});

test('a payment that the store would not finish is announced only once', async () => {
  const phone = buyersPhone();
  vi.spyOn(phone.billing, 'finish').mockRejectedValue(new Error());
  const app = phone.launch();
  await app.buy(37);
  app.dismiss();
  await app.resume();
  expect(app.state.get().credited).toBe(0);
  expect(await app.balance()).toBe(117);
});
