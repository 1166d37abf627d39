const WORD_JOINER = '\u2060';
/** Kanji or katakana with the hiragana that follow them, which approximates a phrase (文節). */
const PHRASE = /[ァ-ヺー々\u4E00-\u9FFF]+[ぁ-ゖ]*|[ぁ-ゖ]+/g;
/** A longer phrase would leave much of the preceding line empty. */
const MAX_JOINED_LENGTH = 8;

/** Makes a headline wrap between phrases; Japanese text otherwise wraps after any character. */
export function joinJapanesePhrases(text: string): string {
  return text.replace(PHRASE, (phrase) =>
    phrase.length <= MAX_JOINED_LENGTH ? [...phrase].join(WORD_JOINER) : phrase,
  );
}
