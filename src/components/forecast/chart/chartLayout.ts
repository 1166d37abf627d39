/** Positions in points from the chart's top. */
export const CHART_LAYOUT = {
  height: 168,
  dateBaseline: 13,
  temperatureTop: 42,
  temperatureBottom: 84,
  windBottom: 148,
  maxBarHeight: 36,
  hourBaseline: 164,
  columnWidth: 28,
} as const;

export function getColumnCenter(index: number): number {
  return (index + 0.5) * CHART_LAYOUT.columnWidth;
}
