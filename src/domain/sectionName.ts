/** OpenStreetMap spells a section named after a direction in either language, or as an initial. */
const DIRECTION_NAMES = [
  { ja: '東', en: 'East', initial: 'E' },
  { ja: '西', en: 'West', initial: 'W' },
  { ja: '南', en: 'South', initial: 'S' },
  { ja: '北', en: 'North', initial: 'N' },
  { ja: '中', en: 'Middle', initial: 'M' },
];

/** Returns `section` in `language` when it names a direction, and otherwise unchanged. */
export function translateSectionName(section: string, language: 'ja' | 'en'): string {
  const names = DIRECTION_NAMES.find((direction) => Object.values(direction).includes(section));
  return names?.[language] ?? section;
}
