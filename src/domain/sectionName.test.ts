import { translateSectionName } from './sectionName';

it.each([
  ['East', 'ja', '東'],
  ['W', 'ja', '西'],
  ['中', 'en', 'Middle'],
  ['Fujizakura', 'ja', 'Fujizakura'],
])('translates %s into %s as %s', (section, language, expectedName) => {
  expect(translateSectionName(section, language)).toBe(expectedName);
});
