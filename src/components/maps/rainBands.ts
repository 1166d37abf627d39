/** JMA's colours, as they appear in the tiles. Intensity class N is the band at index N - 1. */
export const RAIN_BANDS = [
  { minimumMm: 0, color: '#F2F2FF' },
  { minimumMm: 1, color: '#A0D2FF' },
  { minimumMm: 5, color: '#218CFF' },
  { minimumMm: 10, color: '#0041FF' },
  { minimumMm: 20, color: '#FAF500' },
  { minimumMm: 30, color: '#FF9900' },
  { minimumMm: 50, color: '#FF2800' },
  { minimumMm: 80, color: '#B40068' },
] as const;
