import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { splitVerse, validateHemistich } from './hemistich';

describe('validateHemistich', () => {
  it.each([
    ['', 'empty'],
    [' ـــ ، ً ', 'empty'],
    ['بِ', 'tooShort'],
    ['ب'.repeat(81), 'tooLong'],
    ['قفا nabki', 'latin'],
    ['قفا ٣', 'digits'],
    ['قفا 3', 'digits'],
    ['قفا 🌙', 'symbols'],
  ])('refuses %j as %s', (raw, cause) => {
    expect(validateHemistich(raw)).toEqual({ ok: false, cause });
  });

  it('counts neither marks nor tatweel', () => {
    expect(validateHemistich('بَّـ'.repeat(80)).ok).toBe(true);
  });

  it('gives a mark typed after a space back to its word', () => {
    expect(validateHemistich('مجلس ٍ ما')).toEqual({ ok: true, text: 'مجلسٍ ما' });
  });

  it('refuses a megabyte', () => {
    expect(validateHemistich('قفا '.repeat(250_000))).toEqual({ ok: false, cause: 'tooLong' });
  });

  it('passes only words that open with a letter', () => {
    const unit = fc.oneof(
      fc.constantFrom(...'بالَّٰ ـ،'),
      fc.string({ unit: 'binary', maxLength: 1 }),
    );
    fc.assert(
      fc.property(fc.string({ unit }), (raw) => {
        const check = validateHemistich(raw);
        return !check.ok || check.text.split(' ').every((word) => /^\p{L}/u.test(word));
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('splitVerse', () => {
  it.each([' * ', '***', ' … ', '...', ' / ', '\t', '\r\n', '    '])('splits at %j', (divider) => {
    expect(splitVerse(`قفا نبك${divider}بسقط اللوى\n`)).toEqual({
      sadr: 'قفا نبك',
      ajuz: 'بسقط اللوى',
    });
  });

  it('prefers the surer divider', () => {
    expect(splitVerse('قفا  نبك... من * بسقط اللوى')?.ajuz).toBe('بسقط اللوى');
  });

  it.each(['قفا نبك', 'قفا نبك...', 'قفا\nنبك\nمن ذكرى'])('leaves %j whole', (raw) => {
    expect(splitVerse(raw)).toBeNull();
  });
});
