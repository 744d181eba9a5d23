import { formatPhone } from '@tiemloc/domain';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, Button, Header, Logo, useBackButton } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { selectAccount } from '../../../shared/redux/session/sessionSlice';
import { signOut } from '../../../shared/redux/session/signOut';
import { createShop } from '../../../shared/redux/shop/shopOperations';
import { ErrorNotice } from '../../elements/ErrorNotice';
import { DiscardDialog } from '../../elements/form/DiscardDialog';
import { Screen } from '../../elements/Screen';
import { ScreenContent } from '../../elements/ScreenContent';
import { ShopFields } from '../../elements/shopForm/ShopFields';
import { convertToShopInput, useShopForm } from '../../elements/shopForm/useShopForm';

export function ShopSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const phone = useAppSelector(selectAccount)?.phone ?? '';
  const form = useShopForm();
  const { isDirty } = form.formState;
  const submit = useAsyncAction<[]>(form.handleSubmit(values => dispatch(createShop(convertToShopInput(values)))));
  const changePhone = useAsyncAction(() => dispatch(signOut()));
  const [isConfirming, setIsConfirming] = useState(false);
  const leaveSetup = isDirty ? () => setIsConfirming(true) : changePhone.run;
  useBackButton(isDirty ? leaveSetup : undefined);

  function discardInput(): void {
    setIsConfirming(false);
    changePhone.run();
  }

  return (
    <Screen>
      <Header leading={<Logo size={48} />} title={t('shop.setupTitle')} subtitle={formatPhone(phone)} />
      <ScreenContent>
        <ShopFields form={form} />
        <Button
          label={t('signIn.changePhone')}
          variant="link"
          size="medium"
          isLoading={changePhone.isRunning}
          onPress={leaveSetup}
        />
      </ScreenContent>
      <ActionBar>
        <ErrorNotice message={submit.errorMessage ?? changePhone.errorMessage} />
        <Button label={t('shop.create')} icon={Store} isLoading={submit.isRunning} onPress={submit.run} />
      </ActionBar>
      {isConfirming && <DiscardDialog onDiscard={discardInput} onCancel={() => setIsConfirming(false)} />}
    </Screen>
  );
}
