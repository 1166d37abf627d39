const KATAKANA_TO_HIRAGANA_OFFSET = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);

// In each group, the first character replaces the others.
const KANJI_VARIANT_GROUPS = `
  亜亞 鯵鰺 壱壹 稲稻 栄榮 駅驛 円圓 塩鹽 園薗 横橫 温溫 会會 岳嶽 釜竈竃 刈苅 館舘 関關 観觀
  亀龜 吉𠮷 峡峽 狭狹 郷鄕 倶俱 桑桒 恵惠 軽輕 芸藝 県縣 広廣 高髙 国國 黒黑 斉斎齊齋 崎﨑嵜碕
  桜櫻 児兒 舎舍 寿壽 焼燒 条條 縄繩 真眞 随隨 瀬瀨 青靑 清淸 静靜 船舩 曽曾 荘莊 蔵藏 対對
  滝瀧 沢澤 騨驒 鉄鐵 島嶋嶌 梼檮 徳德 読讀 内內 売賣 浜濱濵 桧檜 富冨 渕淵 辺邊邉 穂穗 宝寶
  峰峯 豊豐 槙槇 枡桝 万萬 野埜 弥彌 与與 来來 楽樂 竜龍 緑綠 礼禮 砺礪 芦蘆 篭籠 諌諫 湾灣`;

const SIMILAR_CHARACTER_GROUPS = `
  あぁ いぃゐ うぅ えぇゑ おぉを やゃ ゆゅ よょ わゎ つっ
  かが きぎ くぐ けげ こご さざ しじ すず せぜ そぞ ただ てで とど
  はばぱ ひびぴ ふぶぷゔ へべぺ ほぼぽ
  森杜 丘岡 坂阪 川河`;

function parseGroups(groups: string): [string, string][] {
  return groups
    .trim()
    .split(/\s+/)
    .flatMap((group) => {
      const [replacement = '', ...characters] = [...group];
      return characters.map((character): [string, string] => [character, replacement]);
    });
}

function listKatakanaReplacements(): [string, string][] {
  const replacements: [string, string][] = [];
  for (let code = 'ァ'.charCodeAt(0); code <= 'ヴ'.charCodeAt(0); code++) {
    const hiragana = String.fromCharCode(code - KATAKANA_TO_HIRAGANA_OFFSET);
    replacements.push([String.fromCharCode(code), hiragana]);
  }
  return replacements;
}

function createCharacterReplacer(replacements: [string, string][]): (text: string) => string {
  const replacementMap = new Map(replacements);
  const characterPattern = new RegExp(`[${[...replacementMap.keys()].join('')}]`, 'gu');
  const getReplacement = (character: string) => replacementMap.get(character) ?? character;
  return (text) => text.replace(characterPattern, getReplacement);
}

/** Folds katakana to hiragana, homophonous kana to one, and variant kanji to one form. */
export const foldEquivalentCharacters = createCharacterReplacer([
  ...listKatakanaReplacements(),
  ...parseGroups('じぢヂ ずづヅ がヶヵゖゕ'),
  ...parseGroups(KANJI_VARIANT_GROUPS),
]);

/** Folds small kana, voiced kana and the kanji that place names often confuse. */
export const foldSimilarCharacters = createCharacterReplacer(parseGroups(SIMILAR_CHARACTER_GROUPS));
