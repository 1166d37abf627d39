const LATIN_CHARACTER_WIDTH_EM = 0.6;

/** Estimates the width of `text` in ems, counting every character outside ASCII as full width. */
export function estimateWidthEm(text: string): number {
  const latinCount = text.match(/[ -~]/g)?.length ?? 0;
  return latinCount * LATIN_CHARACTER_WIDTH_EM + text.length - latinCount;
}
