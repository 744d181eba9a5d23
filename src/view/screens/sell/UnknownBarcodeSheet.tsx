import { yupResolver } from '@hookform/resolvers/yup';
import { limits } from '@tiemloc/domain';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { object } from 'yup';
import { Notice } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { Item, ItemInput } from '../../../shared/api/generated';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { createItemRecord } from '../../../shared/redux/items/createItemRecord';
import { saveItem } from '../../../shared/redux/items/itemOperations';
import { createPriceSchema, createRequiredTextSchema, readPrice } from '../../elements/form/fieldSchemas';
import { FormPriceField } from '../../elements/form/FormPriceField';
import { FormSheet } from '../../elements/form/FormSheet';
import { FormTextField } from '../../elements/form/FormTextField';

interface UnknownBarcodeSheetProps {
  barcode: string;
  onCreated: (item: Item) => void;
  onClose: () => void;
}

/** Creates an item for a barcode from only a name and a price. */
export function UnknownBarcodeSheet({ barcode, onCreated, onClose }: UnknownBarcodeSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  // A retry after a failed save reuses the id, so it cannot create a second item.
  const [itemId] = useState(() => createUuid());
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(
      object({
        name: createRequiredTextSchema(t, limits.nameLength, t('products.nameRequired')),
        price: createPriceSchema(t),
      }),
    ),
    defaultValues: { name: '', price: '' },
  });
  const submit = useAsyncAction<[]>(
    handleSubmit(async ({ name, price }) => {
      const itemInput: ItemInput = {
        name,
        unit: t('products.defaultUnit'),
        sellPriceVnd: readPrice(price),
        vatRate: 0,
        barcodes: [barcode],
      };
      await dispatch(saveItem(itemId, itemInput));
      onCreated(createItemRecord(itemId, itemInput));
      onClose();
    }),
  );

  return (
    <FormSheet title={t('sell.newItemTitle')} submitLabel={t('sell.saveAndSell')} submit={submit} onClose={onClose}>
      <Notice tone="info" icon={ScanBarcode} message={t('sell.unknownBarcode', { barcode })} />
      <FormTextField
        control={control}
        name="name"
        label={t('products.name')}
        placeholder={t('products.namePlaceholder')}
        autoFocus
      />
      <FormPriceField control={control} name="price" label={t('products.price')} />
    </FormSheet>
  );
}
