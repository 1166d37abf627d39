export interface Comparison {
  /** Relative to the samples directory. */
  recordingPath: string;
  stubPath: string;
  /** Matches the "path: type" entries that the server does not read and the stand-in omits. */
  ignoredPattern?: RegExp;
}

export const COMPARISON_TIME = Date.parse('2026-09-18T21:15:00+09:00');

const UNREQUESTED_SERIES =
  /cloud_cover|cape|dew_point|pressure|sunshine|_radiation|^\.(current|daily)/;
// The server requests Unix time, which only one recording uses.
const UNREQUESTED_SERIES_AND_TIME = new RegExp(`${UNREQUESTED_SERIES.source}|hourly\\.time`);
const UNREAD_MEASUREMENTS = /sun|snow|ressure|visibility|weather|precipitation(10m|3h|24h)/;

const COMMON_VARIABLES = 'temperature_2m,precipitation,wind_speed_10m';
const MOISTURE_VARIABLES = 'precipitation_probability,relative_humidity_2m';

export const COMPARISONS: Comparison[] = [
  {
    recordingPath: 'open_meteo/best_match_tokyo_unixtime.json',
    stubPath: createForecastPath(
      'ecmwf_ifs',
      1,
      `${MOISTURE_VARIABLES},weather_code,wind_direction_10m`,
    ),
    ignoredPattern: UNREQUESTED_SERIES,
  },
  {
    recordingPath: 'open_meteo/jma_msm_1_location.json',
    stubPath: createForecastPath('jma_msm', 1, 'wind_gusts_10m'),
    ignoredPattern: UNREQUESTED_SERIES_AND_TIME,
  },
  {
    recordingPath: 'open_meteo/jma_msm_5_locations.json',
    stubPath: createForecastPath('jma_msm', 5, `${MOISTURE_VARIABLES},wind_gusts_10m`),
    ignoredPattern: UNREQUESTED_SERIES_AND_TIME,
  },
  {
    recordingPath: 'open_meteo/ecmwf_ifs_1_location.json',
    stubPath: createForecastPath('ecmwf_ifs', 1, 'wind_gusts_10m'),
    ignoredPattern: UNREQUESTED_SERIES_AND_TIME,
  },
  {
    recordingPath: 'open_meteo/ecmwf_ifs025_5_locations.json',
    stubPath: createForecastPath('ecmwf_ifs', 5, `${MOISTURE_VARIABLES},wind_gusts_10m`),
    ignoredPattern: UNREQUESTED_SERIES_AND_TIME,
  },
  {
    recordingPath: 'open_meteo/error_400_invalid_model.json',
    stubPath: createForecastPath('no_such_model', 1, 'weather_code'),
  },
  ...['jma_msm', 'ecmwf_ifs'].map((modelName) => ({
    recordingPath: `open_meteo/meta_${modelName}.json`,
    stubPath: `/open-meteo/data/${modelName}/static/meta.json`,
  })),
  { recordingPath: 'amedas/amedastable.json', stubPath: '/jma/amedas/const/amedastable.json' },
  {
    recordingPath: 'amedas/map_20260918211000.json',
    stubPath: '/jma/amedas/data/map/20260918211000.json',
    ignoredPattern: UNREAD_MEASUREMENTS,
  },
  ...['N1', 'N2', 'N3'].map((listName) => ({
    recordingPath: `radar/20260926/targetTimes_${listName}.json`,
    stubPath: `/jma/jmatile/data/nowc/targetTimes_${listName}.json`,
  })),
  {
    recordingPath: 'radar/20261004/rasrf_targetTimes.json',
    stubPath: '/jma/jmatile/data/rasrf/targetTimes.json',
  },
];

function createForecastPath(modelName: string, locationCount: number, variables: string): string {
  const query = new URLSearchParams({
    models: modelName,
    latitude: Array(locationCount).fill(35.9).join(),
    longitude: Array(locationCount).fill(139.4).join(),
    hourly: `${COMMON_VARIABLES},${variables}`,
    wind_speed_unit: 'ms',
    timeformat: 'unixtime',
    timezone: 'Asia/Tokyo',
  });
  return `/open-meteo/v1/forecast?${query}`;
}
