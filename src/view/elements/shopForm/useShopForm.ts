import { yupResolver } from '@hookform/resolvers/yup';
import { limits, normalizeTaxCode } from '@tiemloc/domain';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import type { Shop, ShopInput } from '../../../shared/api/generated';
import { createCheckedSchema, createRequiredTextSchema } from '../form/fieldSchemas';

export type ShopFormValues = Record<keyof ShopInput, string>;

export function useShopForm(shop?: Shop): UseFormReturn<ShopFormValues> {
  const { t } = useTranslation();
  const schema = object({
    name: createRequiredTextSchema(t, limits.nameLength, t('shop.nameRequired')),
    ownerName: createRequiredTextSchema(t, limits.nameLength, t('shop.ownerNameRequired')),
    province: string().required(t('shop.provinceRequired')),
    address: createRequiredTextSchema(t, limits.addressLength, t('shop.addressRequired')),
    taxCode: createCheckedSchema(text =>
      text === '' || normalizeTaxCode(text) ? undefined : t('shop.taxCodeInvalid'),
    ),
  });
  const { name = '', ownerName = '', province = '', address = '', taxCode } = shop ?? {};
  return useForm<ShopFormValues>({
    resolver: yupResolver(schema),
    defaultValues: { name, ownerName, province, address, taxCode: taxCode ?? '' },
  });
}

export function convertToShopInput(values: ShopFormValues): ShopInput {
  return { ...values, taxCode: normalizeTaxCode(values.taxCode) };
}
