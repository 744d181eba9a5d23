import { screen } from '@testing-library/react-native';
import { pressBackButton } from '../../../../test/pressBackButton';
import { press } from '../../../../test/renderApp';
import { renderElement } from '../../../../test/renderElement';
import { FormSheet } from './FormSheet';

function renderSheet({ isDirty }: { isDirty: boolean }): { onClose: jest.Mock } {
  const onClose = jest.fn();
  const submit = { run: jest.fn(), isRunning: false, errorMessage: undefined, clearError: jest.fn() };
  renderElement(<FormSheet title="Customer" submitLabel="Save" submit={submit} isDirty={isDirty} onClose={onClose} />);
  return { onClose };
}

test("Android's back button closes a sheet without input", async () => {
  const { onClose } = renderSheet({ isDirty: false });

  await pressBackButton();

  expect(onClose).toHaveBeenCalledTimes(1);
});

test("Android's back button asks before it closes a sheet with input", async () => {
  const { onClose } = renderSheet({ isDirty: true });

  await pressBackButton();

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test('a sheet with input closes once the owner confirms', async () => {
  const { onClose } = renderSheet({ isDirty: true });
  await press('Close');

  await press('Leave');

  expect(onClose).toHaveBeenCalledTimes(1);
});
