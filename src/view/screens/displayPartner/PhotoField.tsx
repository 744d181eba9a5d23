import { displayLimits, findPhotoError } from '@tiemloc/domain';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, IconBadge, Row, Text } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDependencies } from '../../../hooks/useDependencies';
import type { ImageSource, PickedImage } from '../../../services/imagePicker/ImagePicker';
import { RuleError } from '../../../shared/RuleError';
import { ErrorNotice } from '../../elements/ErrorNotice';
import { PhotoFrame } from './PhotoFrame';

interface PhotoFieldProps {
  photo: PickedImage | undefined;
  error: string | undefined;
  onChange: (photo: PickedImage) => void;
}

/** A cancelled or invalid pick keeps the previous photo. */
export function PhotoField({ photo, error, onChange }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { imagePicker } = useDependencies();
  const pickPhoto = useAsyncAction(async (source: ImageSource) => {
    const image = await imagePicker.pickImage(source);
    if (!image) {
      return;
    }
    const errorCode = findPhotoError(image.base64);
    if (errorCode) {
      throw new RuleError(errorCode, `The ${source} image is rejected`, { maxMegabytes: displayLimits.photoMegabytes });
    }
    onChange(image);
  });

  return (
    <Card>
      <Text variant="subtitle">{t('displayPartner.photo')}</Text>
      <PhotoFrame photo={photo}>
        <IconBadge icon={Camera} size={64} isRound />
        <Text color="textSecondary" align="center">
          {t('displayPartner.photoHint')}
        </Text>
      </PhotoFrame>
      <ErrorNotice message={pickPhoto.errorMessage ?? error} />
      <Row gap="sm" align="stretch" stackOnLargeText>
        <Button
          label={t(photo ? 'displayPartner.retakePhoto' : 'displayPartner.takePhoto')}
          icon={Camera}
          variant="tonal"
          size="medium"
          fill
          onPress={() => pickPhoto.run('camera')}
        />
        <Button
          label={t('displayPartner.choosePhoto')}
          icon={Images}
          variant="outlined"
          size="medium"
          fill
          onPress={() => pickPhoto.run('library')}
        />
      </Row>
    </Card>
  );
}
