import { button, expect, expectBalance, shown } from '../support/app';
import { seedBalance } from '../support/seed';
import {
  buy,
  PENDING_CARD,
  quantityField,
  REFUSED_CARD,
  reviewOrder,
  STALLING_CARD,
  TEST_CARD,
} from '../support/store';

const inStore = (act, text) => async (page) => {
  await page.goto('/store');
  await act(page);
  await expect(shown(page, text).first()).toBeVisible();
};

export const scenes = {
  packs: inStore(() => {}, 'ر.س'),
  invalid: inStore((page) => quantityField(page).fill('٢٫٥'), 'بلا كسور'),
  review: inStore((page) => reviewOrder(page, '٣٧'), 'مراجعة الطلب'),
  'review-split': inStore((page) => reviewOrder(page, '٢٠٥٣٧'), 'المجموع'),
  paying: inStore((page) => buy(page, '٣٧'), TEST_CARD),
  confirming: inStore((page) => buy(page, '١٣٧', STALLING_CARD), 'نتحقّق من دفعتك'),
  success: inStore((page) => buy(page, '٣٧', TEST_CARD), 'تمّ الشراء'),
  partial: inStore((page) => buy(page, '١٣٧', TEST_CARD, 'إلغاء'), 'تمّ جزء من طلبك'),
  cancelled: inStore((page) => buy(page, '١٣٧', 'إلغاء'), 'ألغيت الدفعة'),
  declined: inStore((page) => buy(page, '٣٧', 'بطاقة مرفوضة'), 'جرّب وسيلة أخرى'),
  refused: inStore((page) => buy(page, '٣٧', REFUSED_CARD), 'لم تُقبل الدفعة'),
  pending: inStore((page) => buy(page, '٣٧', PENDING_CARD), 'لديك دفعة لم تكتمل'),
  waiting: inStore(async (page) => {
    await buy(page, '٣٧');
    await expect(button(page, TEST_CARD)).toBeVisible();
    await page.context().setOffline(true);
    await button(page, TEST_CARD).click();
  }, 'دفعتك في انتظار التأكيد'),
  unsaved: inStore(async (page) => {
    await buy(page, '٣٧');
    await page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new Error('The disk is full');
      };
    });
    await button(page, TEST_CARD).click();
  }, 'تعذّر حفظ رصيدك الجديد'),
  async 'low-balance'(page) {
    await seedBalance(page, 0);
    await page.goto('/store?needed=2');
    await expect(shown(page, 'رصيدك لا يكفي')).toBeVisible();
  },
  async offline(page) {
    await page.goto('/');
    await expectBalance(page, 80);
    await page.context().setOffline(true);
    await button(page, 'افتح المتجر').click();
    await expect(shown(page, 'يلزم الاتصال')).toBeVisible();
  },
};
