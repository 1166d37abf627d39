import { foldEquivalentCharacters, foldSimilarCharacters } from './characterFolding';

const KANJI = '々\u3400-\u9fff\uf900-\ufaff';

// NFKD turns a spacing voiced sound mark into a space and a combining mark.
const SPACE_BEFORE_VOICING_MARK = / (?=[\u3099\u309a])/g;
const IGNORED_CHARACTERS = /[\u0300-\u036f\u200b-\u200d\ufe00-\ufe0f'’.-]|\udb40[\udd00-\uddef]/g;
const DASH_AFTER_KANA = /([ぁ-ヴ])[-~〜‐–—―−]/g;
const PARTICLE_KE = new RegExp(`([${KANJI}])ケ(?![ァ-ー])`, 'g');
const SEPARATORS = new RegExp(`[^a-z0-9ぁ-ゔー${KANJI}\n]+`, 'g');

const CLUB_WORD_SPELLINGS: Record<string, string> = {
  cc: 'かんとりーくらぶ',
  gc: 'ごるふくらぶ',
  かんつ: 'かんと',
  倶楽部: 'くらぶ',
  倶楽: 'くら',
  倶: 'く',
};
const CLUB_WORD_VARIANTS = /[cg]c(?=(?:[cg]c)*(?![a-z]))|かんつ|倶楽部?|(?<=.)倶$/g;

const CLUB_WORDS_AND_SPACES =
  /^(?:ざ|the) |かんとりー?|ごるふ(?:場|じょう)?|くらぶ|こーす|country|golf|club|course|\s/;

const APPROXIMATE_SPELLINGS: Record<string, string> = {
  ゔぁ: 'ば',
  ゔぃ: 'び',
  ゔぇ: 'べ',
  ゔぉ: 'ぼ',
  // An IME converts these words to kanji, but some names spell them in kana (さいたま市).
  読売: 'よみうり',
  埼玉: 'さいたま',
  筑波: 'つくば',
  陸奥: 'むつ',
  津軽: 'つがる',
  奥入瀬: 'おいらせ',
  磐城: 'いわき',
  常陸那珂: 'ひたちなか',
  霞が浦: 'かすみがうら',
  水上: 'みなかみ',
  芦原: 'あわら',
  員弁: 'いなべ',
  竜野: 'たつの',
  淡路: 'あわじ',
  香川: 'かがわ',
  讃岐: 'さぬき',
  浮羽: 'うきは',
};
const RESPELLED_WORDS = new RegExp(Object.keys(APPROXIMATE_SPELLINGS).join('|'), 'g');
const REPEATED_KANJI = /(.)々/g;
const PARTICLE_AFTER_KANJI = new RegExp(`([${KANJI}])[かけのつ之乃](?=[${KANJI}]|$)`, 'g');
const LONG_VOWELS =
  /([あかさたなはまやらわ])あ|([いきしちにひみり])い|([うくすつぬふむゆる])う|([えけせてねへめれ])[いえ]|([おこそとのほもよろ])[うお]|ー/g;

/**
 * Maps every way of writing the same text to one form: lowercase Latin letters, digits, hiragana
 * and kanji, with abbreviations expanded and a space for each run of separators. Keeps line breaks.
 */
export function normalizeText(text: string): string {
  const composedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(SPACE_BEFORE_VOICING_MARK, '')
    .replace(DASH_AFTER_KANA, '$1ー')
    .replace(IGNORED_CHARACTERS, '')
    .normalize('NFC')
    .replace(PARTICLE_KE, '$1ヶ');
  return foldEquivalentCharacters(composedText)
    .replace(SEPARATORS, ' ')
    .replace(CLUB_WORD_VARIANTS, (variant) => CLUB_WORD_SPELLINGS[variant] ?? variant);
}

/**
 * Removes from `normalizedText` the distinctions that users often get wrong: voicing, small kana,
 * vowel length and the particle between two kanji (西ノ宮 for 西宮).
 */
export function approximateText(normalizedText: string): string {
  const expandedText = normalizedText
    .replace(RESPELLED_WORDS, (word) => APPROXIMATE_SPELLINGS[word] ?? word)
    .replace(REPEATED_KANJI, '$1$1');
  return foldSimilarCharacters(expandedText)
    .replace(PARTICLE_AFTER_KANJI, '$1')
    .replace(LONG_VOWELS, '$1$2$3$4$5');
}

/** Splits `normalizedText` at spaces and at the words that most course names share. */
export function splitDistinctiveWords(normalizedText: string): string[] {
  return normalizedText.split(CLUB_WORDS_AND_SPACES).filter(Boolean);
}

export function removeSpaces(text: string): string {
  return text.replace(/\s/g, '');
}
