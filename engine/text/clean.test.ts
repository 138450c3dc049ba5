import { describe, expect, it } from 'vitest';

import { cleanText, isArabic } from './clean';
import { foldSpelling } from './fold';
import { FATHA, SHADDA, stripMarks } from './marks';

describe('cleanText', () => {
  it.each([
    ['tatweel', 'قفـــا', 'قفا'],
    ['punctuation and quotes', '«قفا»، نبك!', 'قفا نبك'],
    ['direction marks and no-break spaces', '\u200Fقفا\u00A0نبك\u202C', 'قفا نبك'],
    ['presentation forms', 'ﻼ ﻗﻔﺎ', 'لا قفا'],
    ['Persian letters', 'کیف', 'كيف'],
    ['a combining hamza', 'ا\u0654نا', 'أنا'],
    ['a shadda before its vowel', `رب${SHADDA}${FATHA}`, `رب${FATHA}${SHADDA}`],
  ])('cleans %s', (_, raw, cleaned) => {
    expect(cleanText(raw)).toBe(cleaned);
  });

  it('leaves foreign text for callers to refuse', () => {
    expect(isArabic(cleanText('گلبي ٱلچبير'))).toBe(true);
    expect(isArabic(cleanText('قفا x'))).toBe(false);
  });
});

it('strips marks and folds the spellings that people mix', () => {
  expect(stripMarks('هَٰذَا')).toBe('هذا');
  expect(foldSpelling('إِلَى مَدِينَةٍ')).toBe('الي مدينه');
});
