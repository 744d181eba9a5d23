import { formatVnd } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, RowGroup, SwitchRow, Text } from '../../../design-system';
import { PayMethodCards } from '../../elements/PayMethodCards';
import { RefundRows } from './RefundRows';
import type { ReturnForm } from './useReturnForm';

export function RefundOptions({ form }: { form: ReturnForm }): ReactElement {
  const { t } = useTranslation();
  const { options, changeOptions, debtor, refundVnd, input } = form;
  return (
    <>
      <RowGroup>
        <SwitchRow
          title={t('returns.restock')}
          subtitle={t('returns.restockHint')}
          value={options.restocks}
          onChange={restocks => changeOptions({ restocks })}
        />
        {debtor && (
          <SwitchRow
            title={t('returns.deductDebt')}
            subtitle={t('returns.debtorOwes', { name: debtor.name, amount: formatVnd(debtor.debtVnd) })}
            value={options.deductsDebt}
            onChange={deductsDebt => changeOptions({ deductsDebt })}
          />
        )}
      </RowGroup>
      {refundVnd > 0 && (
        <Card>
          <RefundRows totalVnd={refundVnd} creditVnd={input.creditVnd} payMethod={input.payMethod} />
          {refundVnd > input.creditVnd && (
            <PayMethodCards
              label={t('returns.refundMethod')}
              value={options.payMethod}
              onChange={payMethod => changeOptions({ payMethod })}
            />
          )}
          <Text variant="small" color="textTertiary">
            {t('returns.netPriceHint')}
          </Text>
        </Card>
      )}
    </>
  );
}
