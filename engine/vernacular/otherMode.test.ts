import { expect, it } from 'vitest';

import { readAsset } from '../../scripts/dataFiles';
import { createClassicalScanner } from '../meter/classical/scanner';
import { belongsToOtherMode } from './otherMode';
import { createVernacularScanner } from './scanner';

const classical = createClassicalScanner(readAsset('engine/classical.bin'));
const vernacular = createVernacularScanner(readAsset('engine/vernacular.bin'));

function modesLeft(verse) {
  const [sadr, ajuz] = verse.split(' * ');
  const scans = {
    classical: classical.scan({ sadr, ajuz }),
    vernacular: vernacular.scan({ sadr, ajuz }),
  };
  return Object.keys(scans).filter((mode) => belongsToOtherMode(mode, scans));
}

// Model-written.
it.each([
  'وش فيك يا قلبي على اللي نسى وراح * ما عاد يسال عنك لو طال غيبه',
  'صباح الخير يا وجه السعد يا ضحكة الايام * صباح الورد يا اللي شوفتك تسوى هل الدنيا',
  'سلامي على اللي ساكن في حنايا الروح',
])('sends %s from the classical mode only', (verse) => {
  expect(modesLeft(verse)).toEqual(['classical']);
});

// Al-Mutanabbī, whose ṭawīl also scans as hilālī, and Abū Tammām.
it.each([
  'على قدر أهل العزم تأتي العزائم * وتأتي على قدر الكرام المكارم',
  'نقل فؤادك حيث شئت من الهوى * ما الحب إلا للحبيب الأول',
])('sends %s from the vernacular mode only', (verse) => {
  expect(modesLeft(verse)).toEqual(['vernacular']);
});

it.each([
  'على قدر العزم تأتي العزائم * وتأتي على قدر الكرام المكارم',
  'نقل فؤادك حيث شئت من الهوى * ما الحب للحبيب الأول',
  'على قدر أهل العزم العزائم',
])('keeps the broken %s in the classical mode', (verse) => {
  expect(modesLeft(verse)).not.toContain('classical');
});
