import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Row, Text } from '../../design-system';
import type { CartLine } from '../../shared/redux/counter/Cart';
import { countPieces } from '../../shared/redux/counter/counterSelectors';

/** The piece count and the total, above a sheet's main button. */
export function SaleTotalRow({ lines, totalVnd }: { lines: readonly CartLine[]; totalVnd: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row aria-live="polite" gap="xs" justify="space-between" wrap>
      <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.4}>
        {t('sell.totalOf', { count: countPieces(lines) })}
      </Text>
      <Amount variant="amount" valueVnd={totalVnd} maxFontSizeMultiplier={1.2} />
    </Row>
  );
}
