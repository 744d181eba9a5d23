import { addQuantities, calculateLineAmount, formatQuantity } from '@tiemloc/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Amount,
  Column,
  createThemedStyles,
  Icon,
  radius,
  Row,
  spacing,
  Stepper,
  Text,
  Touchable,
} from '../../../design-system';
import { useAppDispatch } from '../../../shared/redux/hooks';
import type { DraftLine } from '../../../shared/redux/voice/VoiceDraft';
import { draftLineChanged } from '../../../shared/redux/voice/voiceSlice';
import { ItemThumbnail } from '../../elements/ItemThumbnail';
import { SaleLineControlRow } from '../../elements/SaleLineControlRow';

export interface DraftLineProps {
  line: DraftLine;
  onEdit: () => void;
  onPickItem: () => void;
}

export function MatchedLineRow({ line, onEdit, onPickItem }: DraftLineProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const changeQuantity = (difference: number): void =>
    void dispatch(draftLineChanged({ id: line.id, qty: addQuantities(line.qty, difference) }));

  const stepper = (
    <Stepper
      name={line.name}
      value={formatQuantity(line.qty)}
      onDecrease={() => changeQuantity(-1)}
      onIncrease={() => changeQuantity(1)}
      onEdit={onEdit}
    />
  );
  return (
    <SaleLineControlRow control={stepper}>
      <Touchable
        aria-label={t('voice.changeItem', { name: line.name, unit: line.unit })}
        onPress={onPickItem}
        style={styles.item}
      >
        <View>
          <ItemThumbnail itemId={line.itemId} name={line.name} />
          <View style={styles.checkBadge}>
            <Icon icon={CircleCheck} size={16} color="success" />
          </View>
        </View>
        <Column fill>
          <Text weight="bold">{line.name}</Text>
          <Row gap="xs" wrap>
            <Amount color="link" valueVnd={calculateLineAmount(line)} />
            <Text variant="small" color="textSecondary">
              · {line.unit}
            </Text>
          </Row>
        </Column>
      </Touchable>
    </SaleLineControlRow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  checkBadge: {
    backgroundColor: colors.card,
    borderRadius: radius.pill,
    bottom: -4,
    padding: 2,
    position: 'absolute',
    right: -4,
  },
}));
