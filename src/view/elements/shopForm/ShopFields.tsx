import { findProvince } from '@tiemloc/domain';
import { useState, type ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, SelectField } from '../../../design-system';
import { FormTextField } from '../form/FormTextField';
import { ProvinceSheet } from './ProvinceSheet';
import type { ShopFormValues } from './useShopForm';

export function ShopFields({ form: { control, setFocus } }: { form: UseFormReturn<ShopFormValues> }): ReactElement {
  const { t } = useTranslation();
  const province = useController({ control, name: 'province' });
  const [isChoosingProvince, setIsChoosingProvince] = useState(false);

  function selectProvince(code: string): void {
    province.field.onChange(code);
    setIsChoosingProvince(false);
  }

  return (
    <Card>
      <FormTextField
        control={control}
        name="name"
        label={t('shop.name')}
        placeholder={t('shop.namePlaceholder')}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('ownerName')}
      />
      <FormTextField
        control={control}
        name="ownerName"
        label={t('shop.ownerName')}
        placeholder={t('shop.ownerNamePlaceholder')}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="next"
        onSubmitEditing={() => setIsChoosingProvince(!province.field.value)}
      />
      <SelectField
        label={t('shop.province')}
        placeholder={t('shop.provinceRequired')}
        value={findProvince(province.field.value)?.name}
        error={province.fieldState.error?.message}
        onPress={() => setIsChoosingProvince(true)}
      />
      <FormTextField
        control={control}
        name="address"
        label={t('shop.address')}
        placeholder={t('shop.addressPlaceholder')}
        autoComplete="street-address"
        multiline
      />
      <FormTextField
        control={control}
        name="taxCode"
        label={t('shop.taxCode')}
        hint={t('shop.taxCodeHint')}
        inputMode="numeric"
      />
      {isChoosingProvince && (
        <ProvinceSheet
          selectedCode={province.field.value}
          onSelect={selectProvince}
          onClose={() => setIsChoosingProvince(false)}
        />
      )}
    </Card>
  );
}
