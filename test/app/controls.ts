import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { pass } from './time';

export const button = (name) => screen.findByRole('button', { name });

export async function press(name, role = 'button') {
  // No finger is quicker than a timer that is already due.
  await act(() => pass());
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export const typeInto = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);
