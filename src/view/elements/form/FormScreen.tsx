import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { ActionBar, Button, type HeaderProps } from '../../../design-system';
import type { AsyncAction } from '../../../hooks/useAsyncAction';
import { ErrorNotice } from '../ErrorNotice';
import { Screen } from '../Screen';
import { ScreenContent } from '../ScreenContent';
import { ScreenHeader } from '../ScreenHeader';
import { DiscardDialog } from './DiscardDialog';

interface FormScreenProps extends Omit<HeaderProps, 'leading'> {
  submitLabel: string;
  submit: AsyncAction<[]>;
  isDirty: boolean;
  /** The screen closes when this becomes true. */
  isDone: boolean;
}

/** A form with its button pinned above the keyboard. Leaving with unsaved input asks first. */
export function FormScreen({
  submitLabel,
  submit,
  isDirty,
  isDone,
  children,
  ...headerProps
}: PropsWithChildren<FormScreenProps>): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(isDirty && !isDone, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (isDone) {
      navigation.goBack();
    }
  }, [isDone, navigation]);

  function discardInput(action: NavigationAction): void {
    setBlockedAction(undefined);
    navigation.dispatch(action);
  }

  return (
    <Screen>
      <ScreenHeader {...headerProps} />
      <ScreenContent>{children}</ScreenContent>
      <ActionBar>
        <ErrorNotice message={submit.errorMessage} />
        <Button label={submitLabel} icon={Check} isLoading={submit.isRunning || isDone} onPress={submit.run} />
      </ActionBar>
      {blockedAction && (
        <DiscardDialog onDiscard={() => discardInput(blockedAction)} onCancel={() => setBlockedAction(undefined)} />
      )}
    </Screen>
  );
}
