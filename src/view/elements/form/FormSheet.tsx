import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Button, Sheet, type ButtonProps } from '../../../design-system';
import type { AsyncAction } from '../../../hooks/useAsyncAction';
import { ErrorNotice } from '../ErrorNotice';
import { DiscardDialog } from './DiscardDialog';

interface FormSheetProps {
  title: string;
  submitLabel: string;
  submitVariant?: ButtonProps['variant'];
  submit: AsyncAction<[]>;
  /** While true, closing asks first. A sheet that takes a single number omits it. */
  isDirty?: boolean;
  onClose: () => void;
}

export function FormSheet({
  title,
  submitLabel,
  submitVariant,
  submit,
  isDirty,
  onClose,
  children,
}: PropsWithChildren<FormSheetProps>): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const footer = (
    <>
      <ErrorNotice message={submit.errorMessage} />
      <Button label={submitLabel} variant={submitVariant} isLoading={submit.isRunning} onPress={submit.run} />
    </>
  );
  return (
    <>
      <Sheet
        title={title}
        footer={footer}
        isSwipeDisabled={isDirty}
        onClose={isDirty ? () => setIsConfirming(true) : onClose}
      >
        {children}
      </Sheet>
      {isConfirming && <DiscardDialog onDiscard={onClose} onCancel={() => setIsConfirming(false)} />}
    </>
  );
}
