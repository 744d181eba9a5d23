import { formatVnd } from '@tiemloc/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Icon, Row, spacing, StatusPill, Text, Touchable } from '../../../design-system';
import type { CatalogProduct } from '../../../shared/api/generated';
import { describeMinimum, describePack } from '../../elements/sourcing/productTexts';
import { SupplierName } from '../../elements/SupplierName';
import { UnitPrice } from './UnitPrice';

interface OfferRowProps {
  offer: CatalogProduct;
  /** The product on the screen, with which the price is compared. */
  product: CatalogProduct;
  onPress: () => void;
}

export function OfferRow({ offer, product, onPress }: OfferRowProps): ReactElement {
  const { t } = useTranslation();
  const savingVnd = offer.unit === product.unit ? product.priceVnd - offer.priceVnd : 0;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Column fill>
        <SupplierName name={offer.supplierName} isVerified={offer.supplierVerified} variant="label" />
        <Row gap="sm" wrap>
          <UnitPrice product={offer} variant="subtitle" />
          {savingVnd > 0 && (
            <StatusPill tone="success" label={t('source.cheaperBy', { amount: formatVnd(savingVnd) })} />
          )}
        </Row>
        <Text color="textSecondary">{`${describePack(t, offer)} · ${describeMinimum(t, offer)}`}</Text>
      </Column>
      <Icon icon={ChevronRight} size={20} color="textTertiary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.sm },
});
