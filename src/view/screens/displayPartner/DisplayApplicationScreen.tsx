import { yupResolver } from '@hookform/resolvers/yup';
import { displayLimits } from '@tiemloc/domain';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { mixed, object } from 'yup';
import { Card, useToast } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { PickedImage } from '../../../services/imagePicker/ImagePicker';
import { submitDisplayApplication } from '../../../shared/redux/displayPartner/displayApplications';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { createRequiredTextSchema } from '../../elements/form/fieldSchemas';
import { FormScreen } from '../../elements/form/FormScreen';
import { FormTextField } from '../../elements/form/FormTextField';
import { SuggestionChips } from '../../elements/form/SuggestionChips';
import { PhotoField } from './PhotoField';

export function DisplayApplicationScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  // The form keeps one id, so that a retry after a lost response is a replay.
  const [id] = useState(() => createUuid());
  const [isDone, setIsDone] = useState(false);
  const schema = object({
    photo: mixed<PickedImage>().required(t('displayPartner.photoRequired')),
    placement: createRequiredTextSchema(t, displayLimits.placementLength, t('displayPartner.placementRequired')),
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { photo: undefined, placement: '' },
  });
  const submit = useAsyncAction<[]>(
    handleSubmit(async ({ photo, placement }) => {
      await dispatch(submitDisplayApplication({ id, placement, photoBase64: photo.base64 }));
      showToast(t('displayPartner.submitted'));
      setIsDone(true);
    }),
  );

  return (
    <FormScreen
      title={t('displayPartner.formTitle')}
      subtitle={t('displayPartner.formSubtitle')}
      submitLabel={t('displayPartner.submit')}
      submit={submit}
      isDirty={formState.isDirty}
      isDone={isDone}
    >
      <Controller
        control={control}
        name="photo"
        render={({ field, fieldState }) => (
          <PhotoField photo={field.value} error={fieldState.error?.message} onChange={field.onChange} />
        )}
      />
      <Card>
        <FormTextField control={control} name="placement" label={t('displayPartner.placement')} />
        <SuggestionChips
          control={control}
          name="placement"
          suggestions={t('displayPartner.commonPlacements').split(', ')}
        />
      </Card>
    </FormScreen>
  );
}
