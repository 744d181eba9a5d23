import { yupResolver } from '@hookform/resolvers/yup';
import { limits, normalizeTaxCode } from '@tiemloc/domain';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string, type StringSchema } from 'yup';
import { consumerBuyer, type InvoiceBuyer } from '../../../shared/redux/invoices/invoiceDraftsSlice';
import { createCheckedSchema, createRequiredTextSchema } from '../../elements/form/fieldSchemas';

export const buyerTypes = ['consumer', 'person', 'business'] as const;
type BuyerType = (typeof buyerTypes)[number];

export interface BuyerFormValues {
  type: BuyerType;
  name: string;
  taxCode: string;
  address: string;
}

/** A field that the chosen type hides is not validated. */
function createConditionalSchema(types: BuyerType[], schema: StringSchema<string>): StringSchema<string> {
  return string()
    .defined()
    .when('type', { is: (type: BuyerType) => types.includes(type), then: () => schema });
}

function getBuyerType({ buyerName, buyerTaxCode }: InvoiceBuyer): BuyerType {
  if (buyerTaxCode) {
    return 'business';
  }
  return buyerName ? 'person' : 'consumer';
}

export function useBuyerForm(buyer: InvoiceBuyer): UseFormReturn<BuyerFormValues> {
  const { t } = useTranslation();
  const schema = object({
    type: string().oneOf(buyerTypes).required(),
    name: createConditionalSchema(
      ['person', 'business'],
      createRequiredTextSchema(t, limits.nameLength, t('invoices.buyer.nameRequired')),
    ),
    taxCode: createConditionalSchema(
      ['business'],
      createCheckedSchema(text => (normalizeTaxCode(text) ? undefined : t('shop.taxCodeInvalid'))),
    ),
    address: createConditionalSchema(
      ['business'],
      createRequiredTextSchema(t, limits.addressLength, t('invoices.buyer.addressRequired')),
    ),
  });
  return useForm<BuyerFormValues>({
    resolver: yupResolver(schema),
    defaultValues: {
      type: getBuyerType(buyer),
      name: buyer.buyerName ?? '',
      taxCode: buyer.buyerTaxCode ?? '',
      address: buyer.buyerAddress ?? '',
    },
  });
}

export function convertToBuyer({ type, name, taxCode, address }: BuyerFormValues): InvoiceBuyer {
  switch (type) {
    case 'consumer':
      return consumerBuyer;
    case 'person':
      return { ...consumerBuyer, buyerName: name };
    case 'business':
      return { buyerName: name, buyerTaxCode: normalizeTaxCode(taxCode), buyerAddress: address };
  }
}
