import { fireEvent, screen } from '@testing-library/react-native';
import type { Role } from 'react-native';

/** Waits for an enabled control with `role` and `name`, and presses it. */
export async function pressByRole(
  role: Role,
  name: string | RegExp,
): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}
