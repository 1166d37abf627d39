import { classifyDay } from './calendar';
import { formatClockTime, formatMonthDay, formatTimestamp, getDayStart } from './time';

describe('Japan time', () => {
  it('reads 23:00 UTC as 8:00 on the next day', () => {
    const time = Date.parse('2027-01-15T23:00:00Z');

    expect([formatMonthDay(time), formatClockTime(time)]).toEqual(['1/16', '8:00']);
  });

  it('starts the day at 15:00 UTC', () => {
    expect(getDayStart(Date.parse('2027-01-15T23:00:00Z'))).toBe(
      Date.parse('2027-01-15T15:00:00Z'),
    );
  });
});

describe('formatTimestamp', () => {
  const now = Date.parse('2027-01-16T08:12:00+09:00');

  it('omits the date of today', () => {
    expect(formatTimestamp(Date.parse('2027-01-16T07:40:00+09:00'), now)).toBe('7:40');
  });

  it('adds the date of another day', () => {
    expect(formatTimestamp(Date.parse('2027-01-15T21:00:00+09:00'), now)).toBe('1/15 21:00');
  });
});

describe('classifyDay', () => {
  it.each([
    ['a Friday', '2027-01-15', 'weekday'],
    ['a Saturday', '2027-01-16', 'saturday'],
    ['a Sunday', '2027-01-17', 'holiday'],
    ['Coming of Age Day', '2027-01-11', 'holiday'],
    ['a substitute holiday', '2027-03-22', 'holiday'],
    ['a public holiday on a Saturday', '2028-01-01', 'holiday'],
  ])('classifies %s', (_, date, expectedKind) => {
    expect(classifyDay(Date.parse(`${date}T00:00:00+09:00`))).toBe(expectedKind);
  });
});
