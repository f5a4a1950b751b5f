import { useNavigation } from '@react-navigation/native';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { AppBar, Button } from '@components/ui';
import { renderWithProviders } from '@testing/renderWithProviders';
import { DiscardChangesSheet } from './DiscardChangesSheet';
import { useLeaveGuard } from './useLeaveGuard';

function GuardedScreen({ hasChanges }) {
  const navigation = useNavigation();
  const guard = useLeaveGuard(hasChanges);

  function saveForm() {
    guard.allowLeave();
    navigation.goBack();
  }

  return (
    <>
      <AppBar title="Edit dish" />
      <Button label="Save" onPress={saveForm} />
      <DiscardChangesSheet guard={guard} />
    </>
  );
}

const pressButton = name =>
  fireEventAsync.press(screen.getByRole('button', { name }));

it('leaves an unedited form without asking', async () => {
  await renderWithProviders(<GuardedScreen hasChanges={false} />);

  await pressButton('Back');

  expect(screen.getByText('Previous screen')).toBeOnTheScreen();
});

it('stays on an edited form after Keep editing', async () => {
  await renderWithProviders(<GuardedScreen hasChanges />);
  await pressButton('Back');

  await pressButton('Keep editing');

  expect(screen.queryByText('Previous screen')).toBeNull();
});

it('leaves an edited form after Discard changes', async () => {
  await renderWithProviders(<GuardedScreen hasChanges />);
  await pressButton('Back');

  await pressButton('Discard changes');

  expect(await screen.findByText('Previous screen')).toBeOnTheScreen();
});

it('leaves a saved form without asking', async () => {
  await renderWithProviders(<GuardedScreen hasChanges />);

  await pressButton('Save');

  expect(screen.getByText('Previous screen')).toBeOnTheScreen();
});
