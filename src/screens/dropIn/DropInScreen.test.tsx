import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/app/render';
import { DropInScreen } from './DropInScreen';

test('with nobody on duty it is closed, and points to booking', async () => {
  await renderScreen(DropInScreen);
  await screen.findByText('Drop-in is closed');
  expect(screen.getByRole('button', { name: 'Book a visit' })).toBeEnabled();
});

test('when the chosen specialty closes, the patient is not moved to another', async () => {
  const { server } = await renderScreen(DropInScreen, {
    replies: { 'GET /drop-in': [{ specialty: 'dermatology', waitMinutes: 15 }] },
  });
  expect(await screen.findByRole('radio', { name: 'Dermatology' })).toBeChecked();

  server.replies['GET /drop-in'] = [{ specialty: 'cardiology', waitMinutes: 15 }];
  await server.emit({ type: 'dropIn.changed' });
  await screen.findByText('Choose a specialty first.');
  expect(screen.getByRole('button', { name: 'Confirm and pay 350 SEK' })).toBeDisabled();
});
