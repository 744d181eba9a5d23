import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectSourcingLines } from '../../../shared/redux/sourcingCart/sourcingCartSelectors';
import { SourcingTotalBar } from '../../elements/sourcing/SourcingTotalBar';

export const SourcingCartBar = memo(function SourcingCartBar(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lines = useAppSelector(selectSourcingLines);
  return (
    <SourcingTotalBar
      lines={lines}
      actionLabel={t('source.viewCart')}
      onPress={() => navigation.navigate('SourcingCart')}
    />
  );
});
