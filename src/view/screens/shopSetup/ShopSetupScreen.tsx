import { formatPhone } from '@tiemloc/domain';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, Button, Header, Logo } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { selectAccount } from '../../../shared/redux/session/sessionSlice';
import { signOut } from '../../../shared/redux/session/signOut';
import { createShop } from '../../../shared/redux/shop/shopOperations';
import { ErrorNotice } from '../../elements/ErrorNotice';
import { Screen } from '../../elements/Screen';
import { ScreenContent } from '../../elements/ScreenContent';
import { ShopFields } from '../../elements/shopForm/ShopFields';
import { convertToShopInput, useShopForm } from '../../elements/shopForm/useShopForm';

export function ShopSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const phone = useAppSelector(selectAccount)?.phone ?? '';
  const { control, handleSubmit } = useShopForm();
  const submit = useAsyncAction<[]>(handleSubmit(values => dispatch(createShop(convertToShopInput(values)))));
  const changePhone = useAsyncAction(() => dispatch(signOut()));

  return (
    <Screen>
      <Header leading={<Logo size={48} />} title={t('shop.setupTitle')} subtitle={formatPhone(phone)} />
      <ScreenContent>
        <ShopFields control={control} />
        <Button
          label={t('signIn.changePhone')}
          variant="link"
          size="medium"
          isLoading={changePhone.isRunning}
          onPress={changePhone.run}
        />
      </ScreenContent>
      <ActionBar>
        <ErrorNotice message={submit.errorMessage ?? changePhone.errorMessage} />
        <Button label={t('shop.create')} icon={Store} isLoading={submit.isRunning} onPress={submit.run} />
      </ActionBar>
    </Screen>
  );
}
