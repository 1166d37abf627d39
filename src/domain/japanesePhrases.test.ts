import { joinJapanesePhrases } from './japanesePhrases';

it.each([
  ['数字で選ぶ', '数+字+で選+ぶ'],
  ['風は、どんな色', '風+は、ど+ん+な色'],
  ['カントリークラブハウス', 'カントリークラブハウス'],
  ['Laser or GPS? ⛳', 'Laser or GPS? ⛳'],
])('joins %s as %s', (text, expected) => {
  expect(joinJapanesePhrases(text).replaceAll('\u2060', '+')).toBe(expected);
});
