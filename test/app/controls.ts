import { fireEventAsync, screen } from '@testing-library/react-native';

export const button = (name) => screen.findByRole('button', { name });
export const press = async (name, role = 'button') =>
  fireEventAsync.press(await screen.findByRole(role, { name }));

export const typeInto = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);
