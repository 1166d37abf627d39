import * as fc from 'fast-check';
import { toKatakana } from 'wanakana';

import { approximateText, normalizeText } from './searchText';

const PARAMETERS = { seed: 1, numRuns: 500 };

const anyText = fc.string({ unit: 'binary' });
const hiraganaText = createTextArbitrary(
  'あいうえおかがきぎくけげさざしじずたっつづなのはばぱゃょんゔ',
);
const asciiText = createTextArbitrary('abcgknosuCG072 -.&');
const halfWidthText = createTextArbitrary([...'ｱｲｶｹｯﾂｮﾝｰ', 'ｶﾞ', 'ﾂﾞ', 'ﾊﾟ', 'ｳﾞ']);
const japaneseText = createTextArbitrary('茅崎﨑龍竜ヶケがのノカントリーツ倶楽部々・ ');

function createTextArbitrary(units) {
  return fc.string({ unit: fc.constantFrom(...units) });
}

function expectSameNormalization(arbitrary, convert) {
  fc.assert(
    fc.property(arbitrary, (text) => {
      expect(normalizeText(convert(text))).toBe(normalizeText(text));
    }),
    PARAMETERS,
  );
}

describe('normalizeText', () => {
  it('gives katakana the form of hiragana', () => {
    expectSameNormalization(hiraganaText, (text) => toKatakana(text));
  });

  it('gives half-width katakana the form of full-width', () => {
    expectSameNormalization(halfWidthText, (text) => text.normalize('NFKC'));
  });

  it('gives full-width Latin text the form of ASCII', () => {
    const convertToFullWidth = (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0);

    expectSameNormalization(asciiText, (text) => text.replace(/[!-~]/g, convertToFullWidth));
  });

  it('ignores case', () => {
    expectSameNormalization(asciiText, (text) => text.toUpperCase());
  });

  it('ignores the Unicode normalization form', () => {
    expectSameNormalization(fc.oneof(anyText, hiraganaText), (text) => text.normalize('NFD'));
  });

  it('ignores variation selectors', () => {
    expectSameNormalization(japaneseText, (text) => text.replace(/[茅崎龍]/g, '$&\u{E0100}'));
  });

  it('is idempotent', () => {
    expectSameNormalization(fc.oneof(anyText, asciiText, japaneseText), normalizeText);
  });

  it('returns no symbol, so that text cannot imitate a key marker', () => {
    fc.assert(
      fc.property(fc.oneof(anyText, fc.string()), (text) => {
        expect(normalizeText(text)).not.toMatch(/[!-/:-@[-`{-~]/);
      }),
      PARAMETERS,
    );
  });
});

describe('approximateText', () => {
  it('keeps a prefix of a reading a prefix, so that results survive each keystroke', () => {
    const readingText = createTextArbitrary('あいうえおかがきこごしとっつゃょんー');

    fc.assert(
      fc.property(readingText, readingText, (prefix, suffix) => {
        expect(approximateText(prefix + suffix).startsWith(approximateText(prefix))).toBe(true);
      }),
      PARAMETERS,
    );
  });

  it.each([
    ['とうきょう', 'ときょ'],
    ['れいく', 'れーく'],
    ['なかじま', 'なかしま'],
    ['一の宮', '一宮'],
  ])('gives %s the form of %s', (text, similarText) => {
    expect(approximateText(text)).toBe(approximateText(similarText));
  });
});
