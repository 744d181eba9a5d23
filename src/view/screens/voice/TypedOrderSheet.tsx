import { yupResolver } from '@hookform/resolvers/yup';
import { limits } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { createTextSchema } from '../../elements/form/fieldSchemas';
import { FormSheet } from '../../elements/form/FormSheet';
import { FormTextField } from '../../elements/form/FormTextField';

interface TypedOrderSheetProps {
  initialText: string;
  onSubmit: (transcript: string) => void;
  onClose: () => void;
}

export function TypedOrderSheet({ initialText, onSubmit, onClose }: TypedOrderSheetProps): ReactElement {
  const { t } = useTranslation();
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: yupResolver(
      object({ text: createTextSchema(t, limits.transcriptLength).required(t('voice.textRequired')) }),
    ),
    defaultValues: { text: initialText },
  });
  const submit = useAsyncAction<[]>(handleSubmit(({ text }) => onSubmit(text)));

  return (
    <FormSheet
      title={t('voice.typeTitle')}
      submitLabel={t('voice.findItems')}
      submit={submit}
      isDirty={isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="text"
        label={t('voice.textLabel')}
        hint={t('voice.example')}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
