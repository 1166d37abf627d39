import { createForecastApi } from '@dev/testing/forecastApi';
import { createForecastSet, createForecastSteps } from '@dev/testing/forecastFactories';
import { renderApp } from '@dev/testing/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

import * as chipTabs from '@/components/ui/ChipTabs';
import * as holeLabelLayout from '@/domain/holeLabelLayout';

import * as mapLegend from '../MapLegend';
import * as courseWindMap from './CourseWindMap';
import * as holeShapes from './holeShapes';
import * as holeStepper from './HoleStepper';
import * as windMapControls from './WindMapControls';
import * as windSummary from './WindSummary';
import * as windTimeline from './WindTimeline';

it('renders only the parts that show the wind when the slider moves', async () => {
  const spies = {
    ChipTabs: jest.spyOn(chipTabs, 'ChipTabs'),
    CourseWindMap: jest.spyOn(courseWindMap, 'CourseWindMap'),
    MapLegend: jest.spyOn(mapLegend, 'MapLegend'),
    WindMapControls: jest.spyOn(windMapControls, 'WindMapControls'),
    HoleStepper: jest.spyOn(holeStepper, 'HoleStepper'),
    createHoleShapes: jest.spyOn(holeShapes, 'createHoleShapes'),
    generateHoleLabelLayout: jest.spyOn(holeLabelLayout, 'generateHoleLabelLayout'),
    WindSummary: jest.spyOn(windSummary, 'WindSummary'),
    WindTimeline: jest.spyOn(windTimeline, 'WindTimeline'),
  };
  const steps = createForecastSteps('2027-01-16T08:00:00+09:00', [{ windMs: 2 }, { windMs: 7 }]);
  const api = createForecastApi(createForecastSet({ steps }));
  await renderApp({ path: 'course/c00468?tab=windMap', services: { api } });
  const slider = await screen.findByRole('slider');
  for (const spy of Object.values(spies)) {
    expect(spy).toHaveBeenCalled();
    spy.mockClear();
  }

  await fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  const callCounts = Object.entries(spies).map(([name, spy]) => [name, spy.mock.calls.length]);
  expect(Object.fromEntries(callCounts)).toEqual({
    ChipTabs: 0,
    CourseWindMap: 0,
    MapLegend: 0,
    WindMapControls: 0,
    HoleStepper: 0,
    createHoleShapes: 0,
    generateHoleLabelLayout: 0,
    WindSummary: 1,
    WindTimeline: 1,
  });
});
