import { yupResolver } from '@hookform/resolvers/yup';
import { limits } from '@tiemloc/domain';
import Link from 'lucide-react-native/icons/link';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { object } from 'yup';
import { Button, Notice, useToast } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { Item, ItemInput, SellingUnit } from '../../../shared/api/generated';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { createItemRecord } from '../../../shared/redux/items/createItemRecord';
import { findSellingUnit } from '../../../shared/redux/items/findSellingUnit';
import { addBarcode, saveItem } from '../../../shared/redux/items/itemOperations';
import { createPriceSchema, createRequiredTextSchema, readPrice } from '../../elements/form/fieldSchemas';
import { FormPriceField } from '../../elements/form/FormPriceField';
import { FormSheet } from '../../elements/form/FormSheet';
import { FormTextField } from '../../elements/form/FormTextField';
import { ItemPickerSheet } from '../../elements/itemPicker/ItemPickerSheet';

interface UnknownBarcodeSheetProps {
  barcode: string;
  /** Receives the new or existing item that now has the barcode. */
  onSaved: (item: Item, sellingUnit?: SellingUnit) => void;
  onClose: () => void;
}

/** Creates an item for a barcode from only a name and a price, or gives the barcode to an existing item. */
export function UnknownBarcodeSheet({ barcode, onSaved, onClose }: UnknownBarcodeSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  // A retry after a failed save reuses the id, so it cannot create a second item.
  const [itemId] = useState(() => createUuid());
  const [isPicking, setIsPicking] = useState(false);
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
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
      onSaved(createItemRecord(itemId, itemInput));
      onClose();
    }),
  );

  const linking = useAsyncAction(async (item: Item, unit: string) => {
    await dispatch(addBarcode(item, unit, barcode));
    onSaved(item, findSellingUnit(item, unit));
    onClose();
  }, useToast());

  if (isPicking) {
    return (
      <ItemPickerSheet
        hint={t('sell.linkBarcodeHint', { barcode })}
        onSelect={linking.run}
        onClose={() => setIsPicking(false)}
      />
    );
  }
  return (
    <FormSheet
      title={t('sell.newItemTitle')}
      submitLabel={t('sell.saveAndSell')}
      submit={submit}
      isDirty={isDirty}
      onClose={onClose}
    >
      <Notice tone="info" icon={ScanBarcode} message={t('sell.unknownBarcode', { barcode })} />
      <Button
        label={t('sell.linkBarcode')}
        icon={Link}
        variant="outlined"
        size="medium"
        onPress={() => setIsPicking(true)}
      />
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
