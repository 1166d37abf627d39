import { pressControl } from '@dev/testing/pressControl';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

import * as chipTabs from '@/components/ui/ChipTabs';

import * as jmaCredit from '../JmaCredit';
import * as mapButton from '../MapButton';
import * as intensityBars from './IntensityBars';
import * as playbackControls from './PlaybackControls';
import * as radarMap from './RadarMap';
import * as radarScrubber from './RadarScrubber';
import * as rainScale from './RainScale';
import * as rainSentence from './RainSentence';
import { FRAME_DURATIONS_MS } from './useRadarPlayback';

it('renders only the parts that show the frame when playback advances', async () => {
  const spies = {
    ChipTabs: jest.spyOn(chipTabs, 'ChipTabs'),
    RadarMap: jest.spyOn(radarMap, 'RadarMap'),
    RainSentence: jest.spyOn(rainSentence, 'RainSentence'),
    IntensityBars: jest.spyOn(intensityBars, 'IntensityBars'),
    RainScale: jest.spyOn(rainScale, 'RainScale'),
    MapButton: jest.spyOn(mapButton, 'MapButton'),
    JmaCredit: jest.spyOn(jmaCredit, 'JmaCredit'),
    PlaybackControls: jest.spyOn(playbackControls, 'PlaybackControls'),
    RadarScrubber: jest.spyOn(radarScrubber, 'RadarScrubber'),
  };
  await renderApp({ path: 'course/c00468?tab=radar' });
  await screen.findByRole('slider');
  await pressControl('Play');
  for (const spy of Object.values(spies)) {
    expect(spy).toHaveBeenCalled();
    spy.mockClear();
  }

  await advanceTime(FRAME_DURATIONS_MS.intensity);

  const callCounts = Object.entries(spies).map(([name, spy]) => [name, spy.mock.calls.length]);
  expect(Object.fromEntries(callCounts)).toEqual({
    ChipTabs: 0,
    RadarMap: 0,
    RainSentence: 0,
    IntensityBars: 0,
    RainScale: 0,
    MapButton: 0,
    JmaCredit: 0,
    // Once for the new frame and once for the result of the probe that it starts.
    PlaybackControls: 2,
    RadarScrubber: 2,
  });
});
