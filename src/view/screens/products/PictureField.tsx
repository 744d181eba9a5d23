import { useState, type ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  createThemedStyles,
  findItemPicture,
  itemPictures,
  ListRow,
  radius,
  Row,
  Sheet,
  Thumbnail,
  Touchable,
  type ItemPictureKey,
} from '../../../design-system';
import type { ProductFormValues } from './ProductFormValues';

const pictureChoices = [null, ...(Object.keys(itemPictures) as ItemPictureKey[])];

export function PictureField({ control }: { control: Control<ProductFormValues> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field } = useController({ control, name: 'picture' });
  const name = useWatch({ control, name: 'name' }) || t('products.name');
  const [isChoosing, setIsChoosing] = useState(false);

  function selectPicture(key: ItemPictureKey | null): void {
    field.onChange(key);
    setIsChoosing(false);
  }

  return (
    <>
      <ListRow
        leading={<Thumbnail name={name} {...findItemPicture(field.value)} size={56} />}
        title={t('products.picture')}
        subtitle={t('products.pictureHint')}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Sheet title={t('products.picture')} onClose={() => setIsChoosing(false)}>
          <Row role="radiogroup" gap="xs" justify="center" wrap>
            {pictureChoices.map(key => (
              <Touchable
                key={key}
                role="radio"
                aria-checked={key === field.value}
                aria-label={t(`products.pictures.${key ?? 'initials'}`)}
                onPress={() => selectPicture(key)}
                style={[styles.choice, key === field.value && styles.selected]}
              >
                <Thumbnail name={name} {...findItemPicture(key)} size={60} />
              </Touchable>
            ))}
          </Row>
        </Sheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  choice: { borderColor: colors.transparent, borderRadius: radius.button + 2, borderWidth: 2, padding: 2 },
  selected: { borderColor: colors.link },
}));
