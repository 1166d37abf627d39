import { HOUR_MS } from '../../../src/domain/time';
import { catalogue } from '../catalogue';
import { listTimes } from '../times';
import { createWeatherModel } from './model';
import { FRAME_INTERVAL_MS } from './radar';
import { getRainIntensityMmH } from './rain';

it.each(['06:00', '08:55'])("rains on every course within the radar's span at %s", (clock) => {
  const now = Date.parse(`2027-01-16T${clock}:00+09:00`);
  const model = createWeatherModel('seasonal', now);
  const frameTimes = listTimes(now - 3 * HOUR_MS, now + 6 * HOUR_MS, FRAME_INTERVAL_MS);

  const dryCourses = catalogue.courses.filter((course) =>
    frameTimes.every((time) => getRainIntensityMmH(model, course, time) === 0),
  );

  expect(dryCourses).toEqual([]);
});
