import { screen } from '@testing-library/react-native';
import { createPendingChange, createVendor } from '@testing/factories';
import { fakeApi } from '@testing/fakeApi';
import { renderWithProviders } from '@testing/renderWithProviders';
import { fillInput, pressButton } from '@testing/userActions';
import { EditProfileScreen } from './EditProfileScreen';

async function editField(label, text) {
  await renderWithProviders(EditProfileScreen);
  await fillInput(label, text);
}

it('sends only the changed field', async () => {
  fakeApi.respond('patch', '/me', createVendor());
  await editField('Cuisine', ' Thai ');

  await pressButton('Save');

  expect(await screen.findByText('Profile saved')).toBeOnTheScreen();
  expect(fakeApi.getRequests('patch', '/me')[0].body).toEqual({
    cuisine: 'Thai',
  });
});

it('says that a new address goes for review', async () => {
  fakeApi.respond(
    'patch',
    '/me',
    createVendor({ pendingChange: createPendingChange() }),
  );
  await editField('Trading address', '3 Call Lane');

  await pressButton('Save and send for review');

  expect(await screen.findByText('Sent for review')).toBeOnTheScreen();
});

it('asks before discarding an edit', async () => {
  await editField('Cuisine', 'Thai');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
