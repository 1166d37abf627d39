import { handleApiRequest } from '.';

const NOW = Date.parse('2027-01-16T08:12:00+09:00');
const KASUMIGASEKI = 'lat=35.90065&lon=139.40636';

function request(path, { scenario = 'seasonal', now = NOW } = {}) {
  const { status, body } = handleApiRequest({
    method: 'GET',
    url: `http://api.test${path}`,
    now,
    scenario,
  });
  return { status, json: JSON.parse(body) };
}

function getSteps({ target = 'type=course&id=c00468', model = 'short', ...options } = {}) {
  return request(`/forecast?${target}&model=${model}`, options).json.steps;
}

function getMeanTempC(steps) {
  return steps.reduce((sum, step) => sum + step.tempC, 0) / steps.length;
}

describe('forecast', () => {
  it('serves hourly steps from midnight to 84 hours ahead', () => {
    const steps = getSteps();

    expect(steps[0].time).toBe('2027-01-16T00:00:00+09:00');
    expect(steps.at(-1).time).toBe('2027-01-19T20:00:00+09:00');
    expect(steps).toHaveLength(93);
  });

  it('serves 3-hour steps to 14 days ahead', () => {
    const steps = getSteps({ model: 'extended' });

    expect(steps[1].time).toBe('2027-01-16T03:00:00+09:00');
    expect(steps.at(-1).time).toBe('2027-01-30T06:00:00+09:00');
  });

  it('repeats the same weather for the same time', () => {
    expect(getSteps()).toEqual(getSteps());
  });

  it('names an invalid parameter', () => {
    expect(request('/forecast?type=course&id=c00468&model=long')).toEqual({
      status: 400,
      json: {
        code: 'invalid_parameter',
        message: 'model must be one of short, extended, got long',
      },
    });
  });

  it('answers 404 for an unknown id', () => {
    expect(request('/forecast?type=course&id=c99999&model=short').status).toBe(404);
  });
});

describe('scenarios', () => {
  it.each([
    ['Sapporo', '011002', '2027-01-16', -3.2],
    ['Setagaya', '131121', '2027-01-16', 5.4],
    ['Naha', '472018', '2027-01-16', 17.3],
    ['Setagaya', '131121', '2027-08-01', 26.9],
  ])('keeps %s (%s) from %s within 3 °C of its normal', (_, code, date, normalTempC) => {
    const steps = getSteps({
      target: `type=municipality&id=${code}`,
      model: 'extended',
      now: Date.parse(date),
    });

    expect(Math.abs(getMeanTempC(steps) - normalTempC)).toBeLessThan(3);
  });

  it.each([
    ['seasonal', 'a front', (step) => step.symbol === 'rain'],
    ['seasonal', 'a dry strong wind', (step) => step.windMs >= 9 && step.precipMm === 0],
    ['summer', 'a WBGT over 31', (step) => step.wbgtC > 31],
    ['summer', 'thunder', (step) => step.symbol === 'thunderstorm'],
    ['winter', 'frost', (step) => step.tempC < 0 && step.windMs <= 2 && step.precipMm === 0],
    ['winter', 'snow', (step) => step.symbol === 'snow'],
    ['storm', 'heavy rain in a gale', (step) => step.symbol === 'heavy_rain' && step.windMs > 12],
  ])('gives %s %s within 84 hours', (scenario, _, matchesStep) => {
    expect(getSteps({ scenario }).some(matchesStep)).toBe(true);
  });
});

describe('observations', () => {
  it('lists the stations within the radius, nearest first', () => {
    const distances = request(`/observations?${KASUMIGASEKI}&radiusKm=30`).json.map(
      (observation) => observation.distanceKm,
    );

    expect(distances.length).toBeGreaterThan(5);
    expect(distances).toEqual(distances.toSorted((first, second) => first - second));
    expect(distances.at(-1)).toBeLessThanOrEqual(30);
  });
});

describe('radar', () => {
  it('lists a frame every 5 minutes from -3 h to +6 h', () => {
    const frames = request('/radar/frames').json;

    expect(frames).toHaveLength(109);
    expect(frames[36]).toMatchObject({ time: '2027-01-16T08:10:00+09:00', kind: 'observed' });
    expect(frames.at(-1)).toMatchObject({ time: '2027-01-16T14:10:00+09:00', kind: 'forecast' });
  });

  it('keeps the mount prefix in tile templates', () => {
    const [frame] = request('/api/radar/frames').json;

    expect(frame.tileUrlTemplate).toMatch(/^http:\/\/api\.test\/api\/radar\/tiles\/.+\{y\}\.png$/);
  });

  it.each(['00:00', '02:59', '08:12', '23:30'])('forecasts rain at Kasumigaseki at %s', (clock) => {
    const now = Date.parse(`2027-01-16T${clock}:00+09:00`);
    const series = request(`/radar/intensity-series?${KASUMIGASEKI}`, { now }).json;

    expect(series.some(({ intensityClass }) => intensityClass >= 2)).toBe(true);
  });
});
