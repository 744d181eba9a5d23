import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useShop } from '../../../hooks/useShop';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { updateShop } from '../../../shared/redux/shop/shopOperations';
import { FormScreen } from '../../elements/form/FormScreen';
import { ShopFields } from '../../elements/shopForm/ShopFields';
import { convertToShopInput, useShopForm } from '../../elements/shopForm/useShopForm';
import { SyncStatusNotice } from '../../elements/SyncStatusNotice';
import { BankAccountCard } from '../bankAccount/BankAccountCard';

export function ShopProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const shop = useShop();
  const form = useShopForm(shop);
  const [isDone, setIsDone] = useState(false);
  const submit = useAsyncAction<[]>(
    form.handleSubmit(async values => {
      await dispatch(updateShop(convertToShopInput(values)));
      showToast(t('shop.saved'));
      setIsDone(true);
    }),
  );

  return (
    <FormScreen
      title={t('settings.shopProfile')}
      subtitle={shop.name}
      submitLabel={t('common.save')}
      submit={submit}
      isDirty={form.formState.isDirty}
      isDone={isDone}
    >
      <SyncStatusNotice collection="shops" id={shop.id} />
      <BankAccountCard />
      <ShopFields form={form} />
    </FormScreen>
  );
}
