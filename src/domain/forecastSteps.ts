import type { ForecastSet, ForecastStep, WeatherSymbol } from '../api/types';
import { DAY_MS, floorJapanTime, formatJapanIsoTime, HOUR_MS } from './time';

export type StepHours = ForecastSet['stepHours'];
export type NonEmptySteps = [ForecastStep, ...ForecastStep[]];

/** In the order in which the user's controls list them. */
export const STEP_HOURS_OPTIONS = [3, 1] as const satisfies StepHours[];

/** In ascending order of severity. */
export const WEATHER_SYMBOLS = [
  'clear',
  'partly_cloudy',
  'cloudy',
  'fog',
  'light_rain',
  'rain',
  'heavy_rain',
  'snow',
  'thunderstorm',
] as const satisfies WeatherSymbol[];

const DRY_SYMBOLS: WeatherSymbol[] = ['clear', 'partly_cloudy', 'cloudy', 'fog'];

export const OUTLOOK_DAY_COUNT = 14;

export const HORIZON_MS = { short: 84 * HOUR_MS, extended: OUTLOOK_DAY_COUNT * DAY_MS };

export function getStepTime(step: ForecastStep): number {
  return Date.parse(step.time);
}

/** The symbol counts too, as the source rounds amounts under 0.05 mm to 0. */
export function isDry(step: ForecastStep): boolean {
  return step.precipMm === 0 && DRY_SYMBOLS.includes(step.symbol);
}

export function hasSteps(steps: ForecastStep[]): steps is NonEmptySteps {
  return steps.length > 0;
}

/** Groups `steps` by the start of their `intervalMs` interval in Japan time, keeping order. */
export function groupSteps(steps: ForecastStep[], intervalMs: number): Map<number, NonEmptySteps> {
  const groups = new Map<number, NonEmptySteps>();
  for (const step of steps) {
    const startTime = floorJapanTime(getStepTime(step), intervalMs);
    const group = groups.get(startTime);
    if (group) group.push(step);
    else groups.set(startTime, [step]);
  }
  return groups;
}

/** Returns the earliest of the steps with the highest wind speed. */
export function findWindiestStep(steps: NonEmptySteps): ForecastStep {
  return steps.reduce((windiest, step) => (step.windMs > windiest.windMs ? step : windiest));
}

export function findMostSevereSymbol(steps: NonEmptySteps): WeatherSymbol {
  const isPresent = (symbol: WeatherSymbol): boolean =>
    steps.some((step) => step.symbol === symbol);
  return WEATHER_SYMBOLS.findLast(isPresent) ?? steps[0].symbol;
}

/** Returns the highest value, or null when every value is null. */
export function findMaximum(values: (number | null)[]): number | null {
  const knownValues = values.filter((value) => value !== null);
  return knownValues.length > 0 ? Math.max(...knownValues) : null;
}

/** Returns the total in mm, rounded to 0.1. */
export function sumPrecipitation(steps: ForecastStep[]): number {
  return Math.round(steps.reduce((total, step) => total + step.precipMm, 0) * 10) / 10;
}

/** Aggregates 1-hour steps into 3-hour steps that start at 0, 3, 6 … o'clock. */
export function aggregateSteps(hourlySteps: ForecastStep[]): ForecastStep[] {
  return [...groupSteps(hourlySteps, 3 * HOUR_MS)].map(([startTime, steps]) => {
    const { windMs, windFromDeg } = findWindiestStep(steps);
    return {
      ...steps[0],
      time: formatJapanIsoTime(startTime),
      symbol: findMostSevereSymbol(steps),
      precipMm: sumPrecipitation(steps),
      precipProb: findMaximum(steps.map((step) => step.precipProb)),
      windMs,
      windFromDeg,
      gustMs: findMaximum(steps.map((step) => step.gustMs)),
      wbgtC: findMaximum(steps.map((step) => step.wbgtC)),
    };
  });
}

/** Returns the steps to display, `stepHours` long, from the one in progress to the horizon. */
export function selectUpcomingSteps(
  forecast: ForecastSet,
  now: number,
  stepHours: StepHours = forecast.stepHours,
): ForecastStep[] {
  const steps =
    stepHours > forecast.stepHours ? aggregateWholeSteps(forecast.steps) : forecast.steps;
  const firstTime = floorJapanTime(now, stepHours * HOUR_MS);
  const lastTime = now + HORIZON_MS[forecast.model];
  return steps.filter((step) => getStepTime(step) >= firstTime && getStepTime(step) <= lastTime);
}

/** Returns the step that covers `time`. */
export function findStepAt(forecast: ForecastSet, time: number): ForecastStep | undefined {
  const stepTime = floorJapanTime(time, forecast.stepHours * HOUR_MS);
  return forecast.steps.find((step) => getStepTime(step) === stepTime);
}

/**
 * Returns one step for each hour that overlaps [`startTime`, `endTime`). A 3-hour step counts as
 * three hours that share its precipitation evenly.
 */
export function selectHours(
  forecast: ForecastSet,
  startTime: number,
  endTime: number,
): ForecastStep[] {
  const { stepHours } = forecast;
  return forecast.steps.flatMap((step) => {
    const stepTime = getStepTime(step);
    if (stepTime >= endTime || stepTime + stepHours * HOUR_MS <= startTime) return [];
    return Array.from({ length: stepHours }, (_, index) => stepTime + index * HOUR_MS)
      .filter((time) => time + HOUR_MS > startTime && time < endTime)
      .map((time) => ({
        ...step,
        time: formatJapanIsoTime(time),
        precipMm: step.precipMm / stepHours,
      }));
  });
}

/** Returns whether `forecast` has a step for every hour of [`startTime`, `endTime`). */
export function coversPeriod(forecast: ForecastSet, startTime: number, endTime: number): boolean {
  const hourCount = Math.ceil((endTime - floorJapanTime(startTime, HOUR_MS)) / HOUR_MS);
  return selectHours(forecast, startTime, endTime).length === hourCount;
}

/** Omits a last step that the hours cover only in part, as it would understate the rain. */
function aggregateWholeSteps(hourlySteps: ForecastStep[]): ForecastStep[] {
  const endTime = Math.max(...hourlySteps.map(getStepTime)) + HOUR_MS;
  return aggregateSteps(hourlySteps).filter((step) => getStepTime(step) + 3 * HOUR_MS <= endTime);
}
