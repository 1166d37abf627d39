import { formatPercent, formatTemperature, formatWindSpeed } from './units';

describe('formatTemperature', () => {
  it.each([
    [18.4, 'celsius', '18°'],
    [-12, 'celsius', '−12°'],
    [40, 'fahrenheit', '104°'],
  ])('formats %d °C in %s as %s', (tempC, unit, expectedText) => {
    expect(formatTemperature(tempC, unit)).toBe(expectedText);
  });

  it.each([
    [-0.4, 'celsius'],
    [-17.9, 'fahrenheit'],
  ])('shows no minus sign when %d °C rounds to zero in %s', (tempC, unit) => {
    expect(formatTemperature(tempC, unit)).toBe('0°');
  });

  it('shows a missing temperature as a dash, not as 32 °F', () => {
    expect(formatTemperature(null, 'fahrenheit')).toBe('–');
  });
});

it('formats 5 m/s as 18 km/h', () => {
  expect(formatWindSpeed(5, 'kmh')).toBe('18');
});

it('shows a missing probability as a dash', () => {
  expect(formatPercent(null)).toBe('–');
});
