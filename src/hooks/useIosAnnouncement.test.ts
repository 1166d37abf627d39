import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { useIosAnnouncement } from './useIosAnnouncement';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

it('does not announce the initial text', async () => {
  await renderHook(useIosAnnouncement, { initialProps: 'Hole 1' });

  expect(announce).not.toHaveBeenCalled();
});

it('announces a change on iOS only', async () => {
  const { rerender } = await renderHook(useIosAnnouncement, { initialProps: 'Hole 1' });

  await rerender('Hole 2');

  expect(announce.mock.calls.map(([text]) => text)).toEqual(
    Platform.OS === 'ios' ? ['Hole 2'] : [],
  );
});
