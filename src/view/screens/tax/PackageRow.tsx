import { formatVnd, type TaxServicePackage } from '@tiemloc/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import abacus from '../../../../assets/pictures/abacus.webp';
import ledger from '../../../../assets/pictures/ledger.webp';
import { Column, Icon, Row, Text, Thumbnail, useIsLargeText } from '../../../design-system';

const pictures = {
  declaration: { source: ledger, tint: 'orange' },
  finalization: { source: abacus, tint: 'blue' },
} as const;

export function PackageRow({ type, priceVnd, hasChevron }: TaxServicePackage & { hasChevron?: boolean }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const name = t(`tax.packages.${type}.name`);
  return (
    <Row>
      {!isLargeText && <Thumbnail name={name} size={48} {...pictures[type]} />}
      <Column fill>
        <Text variant="label" weight="bold">
          {name}
        </Text>
        <Text color="textSecondary">
          <Text weight="bold" color="link">
            {formatVnd(priceVnd)}
          </Text>
          {t(`tax.packages.${type}.priceUnit`)}
        </Text>
      </Column>
      {hasChevron && <Icon icon={ChevronRight} size={20} color="textTertiary" />}
    </Row>
  );
}
