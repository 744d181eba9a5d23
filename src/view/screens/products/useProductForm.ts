import { yupResolver } from '@hookform/resolvers/yup';
import { formatInteger, limits, type VatRate } from '@tiemloc/domain';
import type { TFunction } from 'i18next';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { array, mixed, object, string, type ObjectSchema } from 'yup';
import type { Item } from '../../../shared/api/generated';
import { selectBarcodeMatch } from '../../../shared/redux/items/itemBarcodes';
import type { RootState } from '../../../shared/redux/rootReducer';
import {
  createCheckedSchema,
  createPriceSchema,
  createQuantitySchema,
  createRequiredTextSchema,
  createTextSchema,
  readQuantity,
} from '../../elements/form/fieldSchemas';
import { findUnitConflict } from './findUnitConflict';
import { convertToSellingUnitValues, formatBarcodes, parseBarcodes, type ProductFormValues } from './ProductFormValues';

function findBarcodesError(t: TFunction, text: string): string | undefined {
  const barcodes = parseBarcodes(text);
  if (barcodes.length > limits.barcodesPerUnit) {
    return t('products.tooManyBarcodes', { max: limits.barcodesPerUnit });
  }
  return barcodes.some(barcode => barcode.length > limits.barcodeLength)
    ? t('common.form.tooLong', { maxLength: limits.barcodeLength })
    : undefined;
}

function createProductSchema(t: TFunction): ObjectSchema<ProductFormValues> {
  const unitFields = {
    unit: createRequiredTextSchema(t, limits.unitLength, t('products.unitRequired')),
    price: createPriceSchema(t),
    barcodes: createCheckedSchema(text => findBarcodesError(t, text)),
  };
  const factor = createQuantitySchema(t).test(
    'within-limit',
    t('common.form.atMost', { max: formatInteger(limits.unitFactor) }),
    text => readQuantity(text) <= limits.unitFactor,
  );
  return object({
    ...unitFields,
    name: createRequiredTextSchema(t, limits.nameLength, t('products.nameRequired')),
    openingStock: createQuantitySchema(t, { allowsZero: true, isOptional: true }),
    category: createTextSchema(t, limits.categoryLength),
    picture: string().nullable().defined(),
    vatRate: mixed<VatRate>().defined(),
    sellingUnits: array(object({ ...unitFields, factor })).defined(),
  });
}

/** `item` is undefined for an item that is being created under `itemId`. */
export function useProductForm(
  itemId: string,
  item: Item | undefined,
  initialValues: { name?: string; barcode?: string },
): UseFormReturn<ProductFormValues> {
  const { t } = useTranslation();
  const store = useStore<RootState>();

  function findOtherItem(barcode: string): Item | undefined {
    const match = selectBarcodeMatch(store.getState(), barcode);
    return match?.item.id === itemId ? undefined : match?.item;
  }

  const schema = createProductSchema(t).test((values, context) => {
    const conflict = findUnitConflict(t, values, findOtherItem);
    return !conflict || context.createError({ path: conflict.path, message: () => conflict.message });
  });
  return useForm<ProductFormValues>({
    resolver: yupResolver(schema),
    defaultValues: {
      name: item?.name ?? initialValues.name ?? '',
      price: item && !item.needsPrice ? formatInteger(item.sellPriceVnd) : '',
      unit: item?.unit ?? t('products.defaultUnit'),
      openingStock: '',
      category: item?.category ?? '',
      picture: item?.picture ?? null,
      vatRate: item?.vatRate ?? 0,
      barcodes: item ? formatBarcodes(item.barcodes) : (initialValues.barcode ?? ''),
      sellingUnits: item?.sellingUnits.map(convertToSellingUnitValues) ?? [],
    },
  });
}
