import { fireEvent, screen } from '@testing-library/react-native';
import { pressByRole } from './pressByRole';

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressByRole('button', name);
}

/** Searches an open `SearchableOptionSheet` and picks the option named `name`. */
export async function pickSearchedOption(
  search: string,
  name: RegExp,
): Promise<void> {
  fireEvent.changeText(await screen.findByRole('searchbox'), search);
  await pressByRole('radio', name);
}
