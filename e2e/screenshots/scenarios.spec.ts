import { SCENARIO_NAMES } from '../../dev/stub-server/weather/scenarios';
import { expect, test } from '../harness';

for (const scenario of SCENARIO_NAMES) {
  test(`course forecast in the ${scenario} scenario`, async ({ api, app, page }) => {
    await api.setClock(
      scenario === 'summer' ? '2027-08-07T08:12:00+09:00' : '2027-01-16T08:12:00+09:00',
    );
    await api.useScenario(scenario);

    await app.open('/course/c00468');

    await expect(page.getByText(/\d°/).filter({ visible: true }).first()).toBeVisible();
    await app.captureScreen(`scenario-${scenario}`);
  });
}
