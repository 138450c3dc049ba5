import { createFakeBilling } from '../../dev/billing.fake';
import { createFakePaymentServer } from '../../dev/paymentServer.fake';
import { planOrder } from '../../services/purchases/order';
import { createPurchases } from '../../services/purchases/purchases';
import { createRecords } from '../../services/storage/records';
import { createWallet } from '../../services/wallet/wallet';
import { memoryServices, memoryStorage } from './memoryServices';

/** A phone whose owner gives these answers at the payment sheet, and pays after they run out. */
export function buyersPhone(...answers) {
  const sheets = [];
  const network = { isOnline: async () => true };
  const billing = createFakeBilling(memoryStorage(), async ({ quantity }) => {
    sheets.push(quantity);
    return answers.shift() ?? { card: 'confirms' };
  });
  const paymentServer = createFakePaymentServer(network);
  const services = { ...memoryServices(), network, billing, paymentServer };

  function launch(seenServices = services) {
    const wallet = createWallet(seenServices, createRecords(seenServices));
    const purchases = createPurchases(seenServices, wallet);
    return {
      ...purchases,
      wallet,
      buy: async (quantity) => purchases.buy(planOrder(quantity, await billing.listPacks())),
      balance: async () => (await wallet.open()).balance,
    };
  }

  return { ...services, services, sheets, launch };
}
