import { yupResolver } from '@hookform/resolvers/yup';
import { formatInteger, limits, type VatRate } from '@tiemloc/domain';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { mixed, object, string } from 'yup';
import type { Item, ItemInput } from '../../../shared/api/generated';
import {
  createPriceSchema,
  createQuantitySchema,
  createRequiredTextSchema,
  createTextSchema,
  readPrice,
} from '../../elements/form/fieldSchemas';

export interface ProductFormValues {
  name: string;
  price: string;
  unit: string;
  /** Only for a new item. */
  openingStock: string;
  category: string;
  picture: string | null;
  vatRate: VatRate;
}

export function useProductForm(item: Item | undefined, initialName = ''): UseFormReturn<ProductFormValues> {
  const { t } = useTranslation();
  const schema = object({
    name: createRequiredTextSchema(t, limits.nameLength, t('products.nameRequired')),
    price: createPriceSchema(t),
    unit: createRequiredTextSchema(t, limits.unitLength, t('products.unitRequired')),
    openingStock: createQuantitySchema(t, { allowsZero: true, isOptional: true }),
    category: createTextSchema(t, limits.categoryLength),
    picture: string().nullable().defined(),
    vatRate: mixed<VatRate>().defined(),
  });
  return useForm<ProductFormValues>({
    resolver: yupResolver(schema),
    defaultValues: {
      name: item?.name ?? initialName,
      price: item && !item.needsPrice ? formatInteger(item.sellPriceVnd) : '',
      unit: item?.unit ?? t('products.defaultUnit'),
      openingStock: '',
      category: item?.category ?? '',
      picture: item?.picture ?? null,
      vatRate: item?.vatRate ?? 0,
    },
  });
}

export function convertToItemInput({ name, price, unit, category, picture, vatRate }: ProductFormValues): ItemInput {
  return { name, unit, sellPriceVnd: readPrice(price), vatRate, category: category.normalize('NFC') || null, picture };
}
