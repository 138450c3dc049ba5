import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { readAsset } from '../../../scripts/dataFiles';
import { validateHemistich } from '../../text/hemistich';
import { stripMarks } from '../../text/marks';
import { describeBreak } from '../describeBreak';
import { CLASSICAL_METERS } from './meters';
import { createClassicalScanner } from './scanner';

const scanner = createClassicalScanner(readAsset('engine/classical.bin'));

function scan(verse, pin = {}) {
  const [sadr, ajuz] = verse.split(' * ');
  return scanner.scan({ sadr, ajuz, ...pin });
}
const breaksOf = ({ hemistichs }) => hemistichs.flatMap(({ breaks }) => breaks);
const patternsOf = ({ hemistichs }) => hemistichs.map(({ pattern }) => pattern);

// Al-Mutanabbī.
const SADR = 'على قدر أهل العزم تأتي العزائم';
const AJUZ = 'وتأتي على قدر الكرام المكارم';

describe('naming the meter', () => {
  it.each([
    ['tawil', 'tamm', 'Imruʾ al-Qays', 'قفا نبك من ذكرى حبيب ومنزل * بسقط اللوى بين الدخول فحومل'],
    ['madid', 'majzu', 'al-Muhalhil', 'يا لبكر أنشروا لي كليبا * يا لبكر أين أين الفرار'],
    [
      'basit',
      'tamm',
      'al-Mutanabbī',
      'الخيل والليل والبيداء تعرفني * والسيف والرمح والقرطاس والقلم',
    ],
    ['basit', 'mukhalla', 'Salm al-Khāsir', 'من راقب الناس مات غما * وفاز باللذة الجسور'],
    ['wafir', 'tamm', 'ʿAmr ibn Kulthūm', 'ألا لا يجهلن أحد علينا * فنجهل فوق جهل الجاهلينا'],
    ['wafir', 'majzu', 'Kuthayyir', 'لمية موحشا طلل * يلوح كأنه خلل'],
    ['kamil', 'tamm', 'ʿAntara', 'هل غادر الشعراء من متردم * أم هل عرفت الدار بعد توهم'],
    ['hazaj', 'majzu', 'al-Find al-Zimmānī', 'صفحنا عن بني ذهل * وقلنا القوم إخوان'],
    ['rajaz', 'tamm', 'Ibn Mālik', 'قال محمد هو ابن مالك * أحمد ربي الله خير مالك'],
    ['ramal', 'tamm', 'Ibn al-Khaṭīb', 'جادك الغيث إذا الغيث همى * يا زمان الوصل بالأندلس'],
    ['sari', 'tamm', 'ʿAwf ibn Muḥallim', 'إن الثمانين وبلغتها * قد أحوجت سمعي إلى ترجمان'],
    ['munsarih', 'tamm', 'Abū Firās', 'يا حسرة ما أكاد أحملها * آخرها مزعج وأولها'],
    ['khafif', 'tamm', 'al-Maʿarrī', 'غير مجد في ملتي واعتقادي * نوح باك ولا ترنم شاد'],
    ['mudari', 'majzu', 'the old prosodists', 'دعاني إلى سعاد * دواعي هوى سعاد'],
    ['muqtadab', 'majzu', 'Abū Nuwās', 'حامل الهوى تعب * يستخفه الطرب'],
    ['mujtathth', 'majzu', 'the old prosodists', 'البطن منها خميص * والوجه مثل الهلال'],
    ['mutaqarib', 'tamm', 'al-Khansāʾ', 'أعيني جودا ولا تجمدا * ألا تبكيان لصخر الندى'],
    ['mutadarik', 'khabab', 'al-Ḥuṣrī', 'يا ليل الصب متى غده * أقيام الساعة موعده'],
    [
      'mutadarik',
      'tamm',
      'the old prosodists',
      'جاءنا عامر سالما صالحا * بعد ما كان ما كان من عامر',
    ],
  ])('finds unvowelled %s (%s) sound, after %s', (id, form, _, verse) => {
    const found = scan(verse);
    expect(found.meter).toMatchObject({ id, form });
    expect(found.hemistichs.map(({ confidence }) => confidence)).toEqual([1, 1]);
  });

  it('gives rajaz a line without one متفاعلن, and offers kāmil and the manhūk', () => {
    const found = scan('يَا لَيْتَنِي فِيهَا جَذَعْ'); // Durayd ibn al-Ṣimma
    expect(found.meter.id).toBe('rajaz');
    expect(found.alternatives.map(({ formName }) => formName)).toEqual(
      expect.arrayContaining(['مجزوء الكامل', 'منهوك الرجز']),
    );
    expect(scan('يَا لَيْتَنِي فِيهَا جَذَعْ', { meter: 'rajaz', form: 'manhuk' }).meter.form).toBe('manhuk');
  });

  it('does not recognise prose, but names the nearest meter', () => {
    const found = scan(
      'أعلنت وزارة الاتصالات وتقنية المعلومات صباح اليوم عن * خطتها الجديدة لتطوير شبكات الهاتف في المحافظات',
    );
    expect(found.meter).toBeNull();
    expect(found.nearest.name).toMatch(/^ال/);
    expect(found.hemistichs.map(({ isRecognised }) => isRecognised)).toEqual([false, false]);
  });

  it('does not recognise a single word', () => {
    expect(scan('مرحبا').meter).toBeNull();
  });

  it('recognises only the sound hemistich beside a fragment', () => {
    const found = scan(`${SADR} * ثم`);
    expect(found.meter.id).toBe('tawil');
    expect(found.hemistichs.map(({ isRecognised }) => isRecognised)).toEqual([true, false]);
  });
});

describe('the feet', () => {
  it('slices the prosodic writing and names each variation', () => {
    const [sadr, ajuz] = scan(`${SADR} * ${AJUZ}`).hemistichs;
    expect(sadr.feet.map(({ text }) => stripMarks(text)).slice(0, 3)).toEqual([
      'علا قد',
      'ر أهل لعز',
      'م تأت ل',
    ]);
    expect(sadr.feet.map(({ name }) => stripMarks(name)).join(' ')).toBe(
      'فعولن مفاعيلن فعولن مفاعلن',
    );
    expect(sadr.feet[3].variations.map(({ id }) => id)).toEqual(['qabd']);
    expect(ajuz.prosodicText.at(-1)).toBe(sadr.prosodicText.at(-1));
  });

  it('reads a shadda, and a long vowel before waṣl', () => {
    expect(scan('وَإِنِّي أَحِنُّ إِلَى دَارِهَا').hemistichs[0].words[1].pattern).toBe('//0/');
    const { words } = scan('وَقُلْتُ سَقَى اللهُ تِلْكَ الدِّيَارَ').hemistichs[0];
    expect(words[1].pattern + words[2].pattern).toBe('//0/0/');
  });

  it('allows an untyped shadda on a vowelled letter', () => {
    expect(scan('بَردُ نَسيمِ الحِجازِ في السَحَرِ').hemistichs[0].words[4].pattern).toBe('0///0'); // ʿAntara
  });

  it('ends on two still letters where the ḍarb allows it', () => {
    const found = scan('وَجَاءَ الرَّبِيعُ إِلَى دَارِنَا * يُبَشِّرُنَا بِالصَّبَاحِ الْجَدِيدْ');
    expect(found.hemistichs[1].feet[3]).toMatchObject({
      pattern: '//00',
      isBroken: false,
      variations: [{ id: 'qasr' }],
    });
  });

  it('leaves the last vowel of a mutaqārib ṣadr short', () => {
    const [sadr] = scan('وجاء الربيع يزور الديار * يبشرنا بالصباح الجديد').hemistichs;
    expect(sadr.feet[3]).toMatchObject({
      pattern: '//0/',
      isBroken: false,
      variations: [{ id: 'qabd' }],
    });
  });

  it('lets the ʿarūḍ follow the ḍarb only in taṣrīʿ', () => {
    const sadr = 'أَرَاكَ عَصِيَّ الدَّمْعِ شِيمَتُكَ الصَّبْرُ'; // Abū Firās
    const opening = scan(`${sadr} * أَمَا لِلْهَوَى نَهْيٌ عَلَيْكَ وَلَا أَمْرُ`);
    expect([opening.hasTasri, breaksOf(opening)]).toEqual([true, []]);
    expect(scan(`${sadr} * ${AJUZ}`).hemistichs[0].brokenFootIndexes).toEqual([3]);
  });

  it.each([
    'خفف الوطء ما أظن أديم ال * أرض إلا من هذه الأجساد', // al-Maʿarrī
    'خفف الوطء ما أظن أديم الأرض * إلا من هذه الأجساد',
    'خفف الوطء ما أظن أديم * الأرض إلا من هذه الأجساد',
  ])('reads tadwīr in %s', (verse) => {
    const found = scan(verse);
    expect([found.meter.id, found.hasTadwir, breaksOf(found)]).toEqual(['khafif', true, []]);
    expect(found.hemistichs.map(({ text }) => text).join(' * ')).toBe(verse);
  });
});

describe('breaks', () => {
  it('names the foot, the word and the fault', () => {
    const [sadr, ajuz] = scan(`${SADR} * وتأتي على قدر الكرماء المكارم`).hemistichs;
    expect(sadr.confidence).toBe(1);
    expect(ajuz).toMatchObject({
      isRecognised: true,
      confidence: 0.75,
      brokenFootIndexes: [2],
      brokenWordIndexes: [3],
    });
    expect(ajuz.breaks.map(describeBreak)).toEqual(['في «الكرماء» حرف متحرّك زائد']);
  });

  it.each([
    ['وتأتي على قدر المكارم', 'missing'],
    ['وتأتي على قدر الكرام دائما المكارم', 'extraWord'],
  ])('finds the slip in %s', (ajuz, kind) => {
    const found = scan(`${SADR} * ${ajuz}`);
    expect(found.meter.id).toBe('tawil');
    expect(breaksOf(found).map((each) => each.kind)).toEqual([expect.stringContaining(kind)]);
  });

  it('names the meter by the letters when several marks are wrong', () => {
    const found = scan('على قَدَرِ أهل العَزَمِ تأتي العزائم * وتأتي على قَدَرِ الكرام المكارم');
    expect(found.meter.id).toBe('tawil');
    expect(found.hemistichs.map(({ brokenWordIndexes }) => brokenWordIndexes)).toEqual([
      [1, 3],
      [2],
    ]);
  });

  it('respects a typed mark that breaks the line', () => {
    expect(
      scan(`على قَدَرٍ أهل العزم تأتي العزائم * ${AJUZ}`).hemistichs[0].brokenWordIndexes,
    ).toEqual([1]);
  });
});

describe('other readings', () => {
  it('offers spellings that force their rhythm', () => {
    const options = scanner.otherReadings({ sadr: SADR, ajuz: AJUZ }, 1, 2);
    expect(options.length).toBeGreaterThan(0);
    for (const { spelling, pattern } of options) {
      expect(stripMarks(spelling)).toBe('قدر');
      expect(pattern).not.toBe('/0/');
      expect(
        scan(`${SADR} * ${AJUZ.replace('قدر', spelling)}`).hemistichs[1].words[2].pattern,
      ).toBe(pattern);
    }
  });
});

describe('text as people type it', () => {
  const clean = 'أنا الذي نظر الأعمى إلى أدبي * وأسمعت كلماتي من به صمم'; // al-Mutanabbī

  it.each([
    'انا الذى نظر الاعمى الى ادبى * واسمعت كلماتى من به صمم',
    '«أنـــا الذی نظر ٱلأعمى إلىٰ أدبی» * \u200Fوأسمعت\u00A0کلماتی، من به صمم!',
    'أنا الذي نظر اﻷعمى إلى أدپي * و أسمعت چلماتي من به صمم',
  ])('scans %s as the clean verse', (verse) => {
    expect(patternsOf(scan(verse))).toEqual(patternsOf(scan(clean)));
  });

  it('seats a missing hamza without guessing its vowel', () => {
    const { words } = scan('وقال اذا ما اراد المسير').hemistichs[0];
    expect([words[1].marked.slice(0, 2), words[3].marked.slice(0, 2)]).toEqual(['إذ', 'أر']);
  });

  it('reads ه for ة, and tanwīn before or on its alif', () => {
    const expected = patternsOf(scan('من راقب الناس مات غمًا * وفاز باللذة الجسور')); // Salm al-Khāsir
    expect(patternsOf(scan('من راقب الناس مات غماً * وفاز باللذه الجسور'))).toEqual(expected);
  });

  it('gives any valid text a whole result, with one letter to each beat', () => {
    const unit = fc.constantFrom(...'االللويىةآأبنهمچٱ    ًٌَُِّْٰ');
    const hemistich = fc
      .string({ unit, minLength: 2, maxLength: 90, size: 'max' })
      .filter((raw) => validateHemistich(raw).ok);
    const meter = fc.option(fc.constantFrom(...CLASSICAL_METERS.map(({ id }) => id)), {
      nil: undefined,
      freq: 2,
    });
    const request = fc.record({
      sadr: hemistich,
      ajuz: fc.option(hemistich, { nil: undefined }),
      meter,
    });
    fc.assert(
      fc.property(request, (each) => {
        const found = scanner.scan(each);
        expect(JSON.parse(JSON.stringify(found))).toEqual(found);
        for (const {
          prosodicText,
          pattern,
          words,
          text,
          breaks,
          brokenFootIndexes,
        } of found.hemistichs) {
          expect(stripMarks(prosodicText).replaceAll(' ', '')).toHaveLength(pattern.length);
          expect(words.map((word) => word.text).join(' ')).toBe(text);
          if (breaks.length) expect(brokenFootIndexes).not.toEqual([]);
        }
      }),
      {
        seed: 1,
        numRuns: 120,
        examples: [[{ sadr: 'ب'.repeat(80), ajuz: 'اا', meter: undefined }]],
      },
    );
  });
});
