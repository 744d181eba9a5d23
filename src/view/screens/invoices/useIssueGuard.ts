import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../design-system';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectIssueViolationCode } from '../../../shared/redux/invoices/invoiceSelectors';

/** Returns a function that runs `action` when the shop can issue invoices, and otherwise opens what it lacks. */
export function useIssueGuard(onRedirect?: () => void): (action: () => void) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const violationCode = useAppSelector(selectIssueViolationCode);

  return action => {
    if (violationCode === undefined) {
      action();
      return;
    }
    onRedirect?.();
    if (violationCode === 'tax_code_required') {
      showToast(t('invoices.errors.tax_code_required'));
      navigation.navigate('ShopProfile');
    } else {
      navigation.navigate('Signature');
    }
  };
}
