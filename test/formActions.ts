import { fireEvent, screen } from '@testing-library/react-native';

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Waits for the button to be enabled, and presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Searches an open `SearchableOptionSheet` and picks the option named `name`. */
export async function pickSearchedOption(
  search: string,
  name: RegExp,
): Promise<void> {
  fireEvent.changeText(await screen.findByRole('searchbox'), search);
  fireEvent.press(await screen.findByRole('radio', { name }));
}
