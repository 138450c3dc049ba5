import { button, expect, field, shown } from '../support/app';
import { scan } from '../support/meter';
import {
  COLLOQUIAL,
  FLAWED,
  importFile,
  MUTANABBI,
  sadr,
  scanWholePoem,
  seedPoems,
  setDiskFull,
  SHAFII,
  startScan,
} from '../support/poems';
import { seedBalance } from '../support/seed';

const daysAgo = (days) => new Date(Date.now() - days * 86_400_000).toISOString();

const SHELF = [
  { ...MUTANABBI, meter: 'tawil', isFavourite: true },
  { ...SHAFII, updatedAt: daysAgo(1) },
  { ...FLAWED, updatedAt: daysAgo(40) },
  {
    title: 'مسوّدة لقصيدة في وصف رحلة الشتاء الطويلة إلى الجنوب',
    verses: [],
    updatedAt: daysAgo(400),
  },
];

async function open(page, path) {
  await seedPoems(page, SHELF);
  await page.goto(path);
}

const sees = (page, text) => expect(shown(page, text).first()).toBeVisible();

export const scenes = {
  async empty(page) {
    await page.goto('/poems');
    await sees(page, 'لا قصائد بعد');
  },
  async list(page) {
    await open(page, '/poems');
    await sees(page, SHAFII.title);
  },
  async search(page) {
    await open(page, '/poems');
    await field(page, 'ابحث').fill('نايم');
    await sees(page, 'وهو نائم');
  },
  async 'no-match'(page) {
    await open(page, '/poems');
    await field(page, 'ابحث').fill('غزال');
    await sees(page, 'لا نتائج');
  },
  async 'no-favourites'(page) {
    await seedPoems(page, [SHAFII]);
    await page.goto('/poems');
    await page.getByRole('radio', { name: 'المفضّلة فقط' }).click();
    await sees(page, 'لا قصائد مفضّلة');
  },
  async 'save-verse'(page) {
    await open(page, '/meter');
    await scan(page, FLAWED.verses[0].sadr, FLAWED.verses[0].ajuz);
    await button(page, 'احفظ في قصيدة').click();
    await sees(page, SHAFII.title);
  },
  async imported(page) {
    await open(page, '/about');
    await importFile(page, `قصيدة: جديدة\nقصيدة: ${SHELF[3].title}`);
    await shown(page, 'أُضيفت').scrollIntoViewIfNeeded();
  },
  async 'import-refused'(page) {
    await page.goto('/about');
    await importFile(page, 'قائمة مشتريات');
    await shown(page, 'لم نجد قصائد').scrollIntoViewIfNeeded();
  },
  async new(page) {
    await page.goto('/poems');
    await button(page, 'قصيدة جديدة').click();
    await expect(sadr(page, 1)).toBeVisible();
  },
  async editor(page) {
    await open(page, '/poems/poem-2');
    await expect(sadr(page, 1)).toBeVisible();
  },
  async 'verse-options'(page) {
    await open(page, '/poems/poem-3');
    await button(page, 'خيارات البيت ٢').click();
    await sees(page, 'احذف البيت');
  },
  async paste(page) {
    await scenes.new(page);
    await button(page, 'الصق قصيدة').click();
    const lines = MUTANABBI.verses.map((verse, n) => `${n + 1}- ${verse.sadr} *** ${verse.ajuz}`);
    await field(page, 'نصّ القصيدة').fill([MUTANABBI.title, ...lines].join('\n'));
    await sees(page, 'وهذا مطلعه');
  },
  async remove(page) {
    await scenes.editor(page);
    await button(page, 'احذف القصيدة').click();
    await sees(page, 'احذفها نهائيًا');
  },
  async 'disk-full'(page) {
    await scenes.editor(page);
    await setDiskFull(page, true);
    await field(page, 'الشاعر').fill('الإمام الشافعي');
    await sees(page, 'تعذّر حفظ تعديلاتك');
  },
  async missing(page) {
    await page.goto('/poems/gone');
    await sees(page, 'لم نجد هذه القصيدة');
  },
  async 'scan-cost'(page) {
    await open(page, '/poems/poem-3');
    await button(page, 'زِن القصيدة').click();
    await sees(page, 'على الأكثر');
  },
  async scanning(page) {
    await seedBalance(page, 4000);
    await seedPoems(page, [{ ...FLAWED, verses: Array(500).fill(FLAWED.verses).flat() }]);
    await page.goto('/poems/poem-1');
    await startScan(page);
    await sees(page, 'نزن الأبيات');
  },
  async scanned(page) {
    await open(page, '/poems/poem-3');
    await scanWholePoem(page);
  },
  async 'other-mode'(page) {
    await seedPoems(page, [COLLOQUIAL]);
    await page.goto('/poems/poem-1');
    await startScan(page);
    await sees(page, 'زِنه عامّيًا');
  },
  async 'scanned-flaws'(page) {
    await scenes.scanned(page);
    await button(page, 'مكسور: ١').click();
    await expect(shown(page, 'كسر في العجز')).toBeInViewport();
  },
};
