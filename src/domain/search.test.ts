import * as fc from 'fast-check';

import catalogue from '../../assets/catalogue.json';
import {
  createSearchIndex,
  MAX_QUERY_LENGTH,
  searchCatalogue,
  suggestMunicipalities,
} from './search';

const index = createSearchIndex(catalogue);

function searchNames(query, searchIndex = index) {
  return searchCatalogue(searchIndex, query).map((result) => result.name);
}

function searchIds(query) {
  return searchCatalogue(index, query).map((result) => result.targetId);
}

describe('the first result', () => {
  it.each([
    ['a hiragana reading', 'なるお', '鳴尾ゴルフ倶楽部'],
    ['a katakana reading', 'イチハラ', '市原市'],
    ['half-width katakana', 'ｱﾋﾞｺｼ', '我孫子市'],
    ['a combining voiced sound mark', 'へ\u3099っふ\u309a', '別府市'],
    ['a spacing voiced sound mark', 'こか゛ねい', '小金井市'],
    ['full-width Latin letters', 'ＡＢＣゴルフ', 'ABCゴルフ倶楽部'],
    ['full-width digits', '鹿沼７２', '鹿沼72カントリークラブ'],
    ['an English name', 'Old Orchard', 'オールドオーチャードGC'],
    ['ヶ for ケ', '袖ヶ浦市', '袖ケ浦市'],
    ['ケ for ヶ', '駒ケ根', '駒ヶ根市'],
    ['が for ケ', '袖が浦市', '袖ケ浦市'],
    ['a particle that the name omits', '西ノ宮', '西宮市'],
    ['an omitted particle', '茅崎', '茅ヶ崎市'],
    ['a simplified kanji', '五条市', '五條市'],
    ['a traditional kanji', '髙崎市', '高崎市'],
    ['a kanji outside the basic plane', '𠮷川市', '吉川市'],
    ['a variation selector', '葛\u{E0100}飾区', '葛飾区'],
    ['a homophonous kanji', '富士の森', '富士の杜ゴルフクラブ'],
    ['kanji for a name in kana', '東京読売', '東京よみうりカントリークラブ'],
    ['a repeated kanji for 々', '佐佐町', '佐々町'],
    ['ず for づ', 'ぬまず', '沼津市'],
    ['a missing voiced sound mark', 'かるいさわ', '軽井沢町'],
    ['a large kana for a small one', 'さつぽろ', '札幌市'],
    ['う for a long お', 'おうさか', '大阪市'],
    ['ー for a vowel', 'レークウッド', 'レイクウッドゴルフクラブ'],
    ['a hyphen for ー', 'オ-ルドオ-チャ-ド', 'オールドオーチャードGC'],
    ['ビ for ヴィ', '阿蘇 グランビリオ', '阿蘇リゾートグランヴィリオホテルゴルフ場'],
    ['an omitted middle dot', 'ザノース', 'ザ・ノースカントリーゴルフクラブ'],
    ['an omitted article', 'ノースカントリー', 'ザ・ノースカントリーゴルフクラブ'],
    ['the wrong reading of 町', 'かるいざわちょう', '軽井沢町'],
    ['romaji with a macron', 'Kōbe', '神戸市'],
    ['romaji with a spelled long vowel', 'kouchi', '高知市'],
    ['romaji with oh', 'ohsaka', '大阪市'],
    ['Kunrei-style romaji', 'sizuoka', '静岡市'],
    ['romaji with m for ん', 'mombetsu', '紋別市'],
    ['romaji with nn for ん', 'senndai', '仙台市'],
    ['romaji with a suffix', 'narita-shi', '成田市'],
    ['incomplete romaji', 'kasumigas', '霞ヶ関カンツリー倶楽部'],
    ['an incomplete double consonant', 'さp', '札幌市'],
    ['an unconfirmed letter', 'かすみがせｋ', '霞ヶ関カンツリー倶楽部'],
    ['an unconfirmed kana of a 12-key keyboard', 'かすみがせか', '霞ヶ関カンツリー倶楽部'],
    ['confirmed kanji and unconfirmed kana', '千葉こくさい', '千葉国際カントリー倶楽部'],
    ['CC for カントリー倶楽部', '小金井CC', '小金井カントリー倶楽部'],
    ['an abbreviation with periods', '我孫子G.C.', '我孫子ゴルフ倶楽部'],
    ['カンツリー倶楽部 for CC', '志度カンツリー倶楽部', '志度CC'],
    ['an English abbreviation', 'hakone cc', '箱根CC'],
    ['the wrong kind of club', '鳴尾カントリー', '鳴尾ゴルフ倶楽部'],
    ['the start of the wrong kind of club', '鳴尾かんと', '鳴尾ゴルフ倶楽部'],
    ['ゴルフ場 after any course', '成田ゴルフ場', '成田ゴルフ倶楽部'],
    ['two parts of a name without a space', '太平洋益子', '太平洋クラブ益子コース'],
    ['a ward without its city', '天王寺区', '大阪市天王寺区'],
    ['a city and a ward without suffixes', '札幌中央', '札幌市中央区'],
    ['an address with a county', '長野県北佐久郡軽井沢町', '軽井沢町'],
    ['one character', '津', '津市'],
  ])('is right for %s', (_kind, query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  it.each([
    '北海道 伊達',
    '伊達　北海道',
    '北海道伊達市',
    '伊達市北海道',
    'ほっかいどうだて',
    'hokkaido 伊達',
    'Date, Hokkaido Prefecture',
  ])('is the 伊達市 of the prefecture in %s', (query) => {
    expect(searchCatalogue(index, query)[0]).toMatchObject({ name: '伊達市', prefectureCode: 1 });
  });

  it.each(['name', 'nameKana', 'nameEn'])('has the typed %s, for every entry', (field) => {
    const rows = [...catalogue.courses, ...catalogue.municipalities];
    const rowsById = new Map(rows.map((row) => [row.id ?? row.code, row]));

    const mismatchedRows = rows.filter(
      (row) => rowsById.get(searchIds(row[field])[0])?.[field] !== row[field],
    );

    expect(mismatchedRows).toEqual([]);
  });
});

describe('ranking', () => {
  it('orders exact, prefix and substring matches', () => {
    const names = ['箱根町', '箱根湖畔ゴルフコース', '大箱根CC'];

    expect(searchNames('箱根').filter((name) => names.includes(name))).toEqual(names);
  });

  it('puts a whole first word before a longer word', () => {
    expect(searchNames('かわな')[0]).toMatch(/^川奈ホテル/);
  });

  it('puts a major city before a town of the same name', () => {
    expect(searchNames('よこは')[0]).toBe('横浜市');
  });

  it('lists every municipality of the same name first', () => {
    expect(searchNames('美郷町').slice(0, 3)).toEqual(['美郷町', '美郷町', '美郷町']);
  });

  it('ranks a closed course last, even for an exact match', () => {
    const courses = catalogue.courses.map((course) => ({
      ...course,
      isClosed: course.name === '箱根CC',
    }));

    const results = searchCatalogue(createSearchIndex({ ...catalogue, courses }), '箱根CC');

    expect(results.length).toBeGreaterThan(1);
    expect(results.at(-1)).toMatchObject({ name: '箱根CC', isClosed: true });
  });
});

describe('locations', () => {
  it.each(['川西市', 'かわにしし', 'kawanishi'])('finds a course by its city as %s', (query) => {
    expect(searchNames(query)).toContain('鳴尾ゴルフ倶楽部');
  });

  it('lists only courses for a prefecture and a club word', () => {
    const results = searchCatalogue(index, '沖縄県 ゴルフ場');
    const expectedCount = catalogue.courses.filter((course) => course.prefectureCode === 47).length;

    expect(results.map((result) => result.targetType)).toEqual(Array(expectedCount).fill('course'));
  });

  it('does not find the municipalities of 東京都 for 京都', () => {
    expect(searchNames('京都')).not.toContain('新宿区');
  });
});

describe('unusual input', () => {
  it.each(['', ' 　', '・', '😀', '(.*)[', '@|=', 'zzzz', '存在しないコース'])(
    'has no result for %j',
    (query) => {
      expect(searchNames(query)).toEqual([]);
    },
  );

  it('has no result for a query over the length limit', () => {
    expect(searchNames('箱根'.padEnd(MAX_QUERY_LENGTH + 1))).toEqual([]);
  });

  it('ignores symbols and line breaks around a name', () => {
    expect(searchNames('⛳「箱根CC」\n')[0]).toBe('箱根CC');
  });

  it('returns no entry twice for any text', () => {
    const unit = fc.oneof(
      fc.constantFrom(...'かんとりーゴルフ山田市ヶ ・cgaion'),
      fc.string({ unit: 'binary', maxLength: 1 }),
    );
    fc.assert(
      fc.property(fc.string({ unit }), (query) => {
        const ids = searchIds(query);
        expect(new Set(ids).size).toBe(ids.length);
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  it('keeps an entry in the results at every keystroke of its name or reading', () => {
    const names = catalogue.courses.flatMap(({ id, name, nameKana, nameEn }) =>
      [name, nameKana, nameEn].map((text) => ({ id, text })),
    );
    fc.assert(
      fc.property(fc.constantFrom(...names), fc.nat(), ({ id, text }, length) => {
        expect(searchIds(text.slice(0, 1 + (length % text.length)))).toContain(id);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('suggestMunicipalities', () => {
  it('suggests the municipality that an unknown course is named after', () => {
    expect(suggestMunicipalities(index, '天童国際カントリークラブ')).toMatchObject([
      { targetType: 'municipality', name: '天童市' },
    ]);
  });

  it('suggests a town that was typed as a city', () => {
    expect(suggestMunicipalities(index, '軽井沢市')).toMatchObject([{ name: '軽井沢町' }]);
  });

  it('suggests nothing when the query names no municipality', () => {
    expect(suggestMunicipalities(index, '存在しないコース')).toEqual([]);
  });
});
