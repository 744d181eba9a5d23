import Building from 'lucide-react-native/icons/building-2';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OptionCards, Text } from '../../../design-system';
import { FormTextField } from '../../elements/form/FormTextField';
import { buyerTypes, type BuyerFormValues } from './useBuyerForm';

const icons = { consumer: ShoppingBasket, person: User, business: Building };

export function BuyerFields({ control }: { control: Control<BuyerFormValues> }): ReactElement {
  const { t } = useTranslation();
  const { value: type, onChange } = useController({ control, name: 'type' }).field;
  return (
    <>
      <OptionCards
        label={t('invoices.buyer.title')}
        value={type}
        onChange={onChange}
        options={buyerTypes.map(value => ({ value, label: t(`invoices.buyer.types.${value}`), icon: icons[value] }))}
      />
      {type === 'consumer' ? (
        <Text color="textSecondary">{t('invoices.buyer.consumerHint')}</Text>
      ) : (
        <FormTextField
          control={control}
          name="name"
          label={type === 'person' ? t('invoices.buyer.personName') : t('invoices.buyer.businessName')}
          autoCapitalize="words"
          multiline={type === 'business'}
          submitBehavior="blurAndSubmit"
        />
      )}
      {type === 'business' && (
        <>
          <FormTextField control={control} name="taxCode" label={t('invoices.buyer.taxCode')} inputMode="numeric" />
          <FormTextField
            control={control}
            name="address"
            label={t('invoices.buyer.address')}
            multiline
            submitBehavior="blurAndSubmit"
          />
        </>
      )}
    </>
  );
}
