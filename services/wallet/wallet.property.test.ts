import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { memoryServices, memoryStorage } from '../../test/support/memoryServices';
import { createRecords } from '../storage/records';
import { createWallet } from './wallet';
import { balanceChange } from './walletSchema';

/** A phone whose next writes can fail, be lost, or be the last before the app is killed. */
function unreliablePhone(services) {
  let fault = null;
  let isDead = false;
  const guard =
    (write, canBeLost) =>
    async (...args) => {
      const strikes = fault && fault.writesBefore-- === 0;
      if (strikes && fault.kind === 'kill') isDead = true;
      if (isDead || (strikes && fault.kind === 'fail')) throw new Error('write failed');
      if (!(strikes && canBeLost)) await write(...args);
    };
  const guarded = {
    ...services,
    storage: { ...services.storage, setItem: guard(services.storage.setItem, false) },
    vault: { ...services.vault, write: guard(services.vault.write, true) },
  };
  const phone = {
    services,
    async restart() {
      isDead = false;
      phone.wallet = createWallet(guarded, createRecords(guarded));
      await phone.wallet.open();
    },
    /** Whether the change was committed. */
    async attempt(change, nextFault) {
      fault = nextFault && { ...nextFault };
      const isCommitted = await change().then(
        () => true,
        () => false,
      );
      fault = null;
      if (isDead) await phone.restart();
      return isCommitted;
    },
  };
  return phone;
}

const faults = (...kinds) =>
  fc.option(fc.record({ kind: fc.constantFrom(...kinds), writesBefore: fc.nat(2) }), { freq: 2 });
const fault = faults('kill', 'fail', 'lose');

const steps = fc.array(
  fc.oneof(
    fc.record({ spend: fc.integer({ min: 1, max: 40 }), fault }),
    fc.record({ payment: fc.integer({ min: 1, max: 12 }), fault }),
    fc.record({ event: fc.constantFrom('restart', 'restart', 'wipe', 'move') }),
  ),
  { maxLength: 30, size: 'max' },
);

test('no command is lost, doubled or granted twice', async () => {
  const property = fc.asyncProperty(faults('kill', 'fail'), steps, async (launchFault, steps) => {
    let phone = unreliablePhone(memoryServices());
    await phone.attempt(phone.restart, launchFault);
    let expected = { balance: 80, paid: new Set(), isLedgerWhole: true };

    for (const { spend, payment, event, fault } of steps) {
      await phone.wallet.open();
      if (spend && (await phone.attempt(() => phone.wallet.spend('scan', spend), fault))) {
        expected.balance -= spend;
      }
      if (payment) {
        const credit = () => phone.wallet.credit(`apple:${payment}`, payment);
        if (!(await phone.attempt(credit, fault))) await credit();
        if (!expected.paid.has(payment)) expected.balance += payment;
        expected.paid.add(payment);
      }
      if (event) await phone.restart();
      if (event === 'wipe') {
        phone.services.storage.rows.clear();
        expected.isLedgerWhole = false;
      }
      if (event === 'move') {
        const storage = memoryStorage(new Map(phone.services.storage.rows));
        phone = unreliablePhone({ ...memoryServices(), storage });
        expected = { balance: 80, paid: new Set(), isLedgerWhole: true };
      }
      if (event) await phone.restart();

      const { entries, carriedOver } = await phone.wallet.ledger();
      const listed = entries.reduce((sum, entry) => sum + balanceChange(entry), 0);
      expect((await phone.wallet.open()).balance).toBe(expected.balance);
      expect(listed + (expected.isLedgerWhole ? 0 : carriedOver)).toBe(expected.balance);
      expect(entries.filter(({ type }) => type === 'grant').length).toBeLessThanOrEqual(1);
    }
  });
  await fc.assert(property, { seed: 80, numRuns: 400 });
});
