import { StackActions } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import { navigationRef } from '@app/navigation/navigationRef';
import { AppBar, Button } from '@components/ui';
import { renderWithProviders } from '@testing/renderWithProviders';
import { pressButton } from '@testing/userActions';
import { DiscardChangesSheet } from './DiscardChangesSheet';
import { useLeaveGuard } from './useLeaveGuard';

function GuardedScreen({ hasChanges }) {
  const guard = useLeaveGuard(hasChanges);

  return (
    <>
      <AppBar title="Edit dish" />
      <Button label="Save" onPress={guard.closeScreen} />
      <DiscardChangesSheet guard={guard} />
    </>
  );
}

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

it('keeps a screen that opened over the form during the save', async () => {
  await renderWithProviders(<GuardedScreen hasChanges />);
  const { onPress: finishSave } = screen.UNSAFE_getByProps({
    label: 'Save',
  }).props;
  await act(async () => navigationRef.dispatch(StackActions.push('Previous')));

  await act(async () => finishSave());

  expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual([
    'Previous',
    'Previous',
  ]);
});
