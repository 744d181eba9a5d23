import type { PropsWithChildren, ReactElement } from 'react';
import { Button, Sheet, type ButtonProps } from '../../../design-system';
import type { AsyncAction } from '../../../hooks/useAsyncAction';
import { ErrorNotice } from '../ErrorNotice';

interface FormSheetProps {
  title: string;
  submitLabel: string;
  submitVariant?: ButtonProps['variant'];
  submit: AsyncAction<[]>;
  onClose: () => void;
}

export function FormSheet({
  title,
  submitLabel,
  submitVariant,
  submit,
  onClose,
  children,
}: PropsWithChildren<FormSheetProps>): ReactElement {
  const footer = (
    <>
      <ErrorNotice message={submit.errorMessage} />
      <Button label={submitLabel} variant={submitVariant} isLoading={submit.isRunning} onPress={submit.run} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {children}
    </Sheet>
  );
}
