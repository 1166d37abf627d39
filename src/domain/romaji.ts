import { toKana } from 'wanakana';

export interface KanaConversion {
  kana: string;
  /** The kana that can follow, when the input ends in an incomplete syllable. Otherwise empty. */
  nextCharacters: string;
}

const INCOMPLETE_SYLLABLE = /(?:[sc]h|ts|[bdghjkmnprstz]y|[b-df-hj-np-tv-z])$/;

// Hepburn and keyboard spellings that wanakana does not convert.
function respellRomaji(romaji: string): string {
  return romaji
    .replace(/nn(?![aiueoy])/g, 'ん')
    .replace(/m(?=[bmp])/g, 'ん')
    .replace(/oh(?=[^aiueoy])/g, 'oo')
    .replace(/t(?=c)|([b-df-hj-lp-tv-z])(?=\1)/g, 'っ');
}

function listNextCharacters(consonants: string): string {
  const initialKana = [...'aiueo'].map((vowel) => toKana(consonants + vowel).charAt(0));
  // "c" also starts "chi" and the abbreviation "cc"; "n" and "m" can spell ん.
  const otherKana = { c: 'ち', n: 'ん', m: 'ん' }[consonants] ?? '';
  return `${initialKana.join('')}${otherKana}っ`;
}

/** Converts the romaji in `text`, which can be incomplete. Returns null if it is not Japanese. */
export function convertRomaji(text: string): KanaConversion | null {
  const romaji = respellRomaji(text);
  const consonants = INCOMPLETE_SYLLABLE.exec(romaji)?.[0] ?? '';
  const kana = toKana(romaji.slice(0, romaji.length - consonants.length));
  if (/^$|^っ|[a-z]/.test(kana)) return null;
  return { kana, nextCharacters: consonants && listNextCharacters(consonants) };
}
