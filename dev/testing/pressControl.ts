import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

/** Presses the control with the accessible `name` and waits for the work that it starts at once. */
export async function pressControl(
  name: string | RegExp,
  role: 'button' | 'tab' | 'radio' = 'button',
): Promise<void> {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}
