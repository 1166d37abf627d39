import type { components } from './schema';

type Schemas = components['schemas'];

export type Catalogue = Schemas['Catalogue'];
export type Course = Schemas['Course'];
export type ForecastSet = Schemas['ForecastSet'];
export type ForecastStep = Schemas['ForecastStep'];
export type Hole = Schemas['Hole'];
export type Municipality = Schemas['Municipality'];
export type Observation = Schemas['Observation'];
export type Prefecture = Schemas['Prefecture'];
export type RadarFrame = Schemas['RadarFrame'];
export type RadarIntensity = Schemas['RadarIntensity'];

export type ForecastModel = ForecastSet['model'];
export type TargetType = ForecastSet['targetType'];
export type WeatherSymbol = ForecastStep['symbol'];
