export type TargetType = 'course' | 'municipality';
export type ForecastModel = 'short' | 'extended';
export type WeatherSymbol =
  | 'clear'
  | 'partly_cloudy'
  | 'cloudy'
  | 'fog'
  | 'light_rain'
  | 'rain'
  | 'heavy_rain'
  | 'snow'
  | 'thunderstorm';
export interface Hole {
  section: string | null;
  number: number;
  par: number | null;
  teeLat: number;
  teeLon: number;
  greenLat: number;
  greenLon: number;
}
export interface Course {
  id: string;
  name: string;
  nameKana: string;
  nameEn: string;
  prefectureCode: number;
  address: string;
  lat: number;
  lon: number;
  entranceLat: number | null;
  entranceLon: number | null;
  bounds: number[] | null;
  osmRef: string | null;
  isClosed: boolean;
  holes: Hole[];
}
export interface Municipality {
  code: string;
  name: string;
  nameKana: string;
  nameEn: string;
  prefectureCode: number;
  officeLat: number;
  officeLon: number;
}
export interface Prefecture {
  code: number;
  name: string;
  nameKana: string;
  nameEn: string;
  region: string;
}
export interface Catalogue {
  version: string;
  courses: Course[];
  municipalities: Municipality[];
  prefectures: Prefecture[];
}
export interface ForecastStep {
  time: string;
  symbol: WeatherSymbol;
  tempC: number;
  precipMm: number;
  precipProb: number | null;
  windMs: number;
  windFromDeg: number;
  gustMs: number | null;
  apparentTempC: number | null;
  humidityPercent: number | null;
  wbgtC: number | null;
}
export interface ForecastSet {
  targetType: TargetType;
  targetId: string;
  model: ForecastModel;
  stepHours: 1 | 3;
  issuedAt: string | null;
  fetchedAt: string;
  fallbackModelStartTime: string | null;
  steps: ForecastStep[];
}
export interface Observation {
  stationId: string;
  name: string;
  nameEn: string;
  lat: number;
  lon: number;
  elevationM: number;
  distanceKm: number;
  observedAt: string;
  tempC: number | null;
  windMs: number | null;
  windFromDeg: number | null;
  precipMm1h: number | null;
}
export interface RadarFrame {
  time: string;
  kind: 'observed' | 'forecast';
  measure: 'intensity' | 'hourly_total';
  tileUrlTemplate: string;
  lightningTileUrlTemplate: string | null;
}
export interface RadarIntensity {
  time: string;
  kind: 'observed' | 'forecast';
  measure: 'intensity' | 'hourly_total';
  intensityClass: number | null;
}
