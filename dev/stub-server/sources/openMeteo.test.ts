import { handleOpenMeteoRequest } from './openMeteo';

const NOW = Date.parse('2027-01-16T08:12:00+09:00');

function postForecast(parameters, scenario = 'seasonal') {
  const form = new URLSearchParams({
    models: 'jma_msm',
    latitude: '35.9',
    longitude: '139.4',
    hourly: 'weather_code,temperature_2m,wind_gusts_10m',
    forecast_days: '5',
    wind_speed_unit: 'ms',
    timeformat: 'unixtime',
    timezone: 'Asia/Tokyo',
    ...parameters,
  });
  const url = 'http://127.0.0.1/open-meteo/v1/forecast';
  const { status, body } = handleOpenMeteoRequest({
    method: 'POST',
    url,
    body: String(form),
    now: NOW,
    scenario,
  });
  return { status, json: JSON.parse(body) };
}

it('starts at midnight in Japan', () => {
  const { time } = postForecast({}).json.hourly;

  expect(time[0]).toBe(Date.parse('2027-01-16T00:00:00+09:00') / 1000);
  expect(time).toHaveLength(120);
});

it('answers several locations with an array that omits the first location_id', () => {
  const { json } = postForecast({ latitude: '35.9,43.1', longitude: '139.4,141.4' });

  expect(json.map((location) => location.location_id)).toEqual([undefined, 1]);
});

it('ends MSM before 84 hours from now', () => {
  const { time, temperature_2m: temperatures } = postForecast({}).json.hourly;

  expect(time[temperatures.indexOf(null)]).toBe(Date.parse('2027-01-19T04:00:00+09:00') / 1000);
});

it('gives MSM no gusts', () => {
  const { hourly, hourly_units: units } = postForecast({}).json;

  expect(units.wind_gusts_10m).toBe('undefined');
  expect(new Set(hourly.wind_gusts_10m)).toEqual(new Set([null]));
});

it('reports thunder in IFS only', () => {
  expect(postForecast({ models: 'ecmwf_ifs' }, 'summer').json.hourly.weather_code).toContain(95);
  expect(postForecast({ models: 'jma_msm' }, 'summer').json.hourly.weather_code).not.toContain(95);
});

it('rejects a wind unit that the server does not expect', () => {
  expect(postForecast({ wind_speed_unit: 'kmh' })).toEqual({
    status: 400,
    json: { error: true, reason: 'wind_speed_unit must be ms, got kmh' },
  });
});

it('rejects 101 locations', () => {
  const coordinates = Array(101).fill(35).join();

  expect(postForecast({ latitude: coordinates, longitude: coordinates }).status).toBe(400);
});
