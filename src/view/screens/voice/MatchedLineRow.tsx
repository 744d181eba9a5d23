import { addQuantities, calculateLineAmount, formatQuantity } from '@tiemloc/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Amount, Column, Icon, Row, sizes, spacing, Stepper, Text, Touchable } from '../../../design-system';
import { useAppDispatch } from '../../../shared/redux/hooks';
import type { DraftLine } from '../../../shared/redux/voice/VoiceDraft';
import { draftLineChanged } from '../../../shared/redux/voice/voiceSlice';
import { ItemThumbnail } from '../../elements/ItemThumbnail';

export interface DraftLineProps {
  line: DraftLine;
  onEdit: () => void;
  onPickItem: () => void;
}

export function MatchedLineRow({ line, onEdit, onPickItem }: DraftLineProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const changeQuantity = (difference: number): void =>
    void dispatch(draftLineChanged({ id: line.id, qty: addQuantities(line.qty, difference) }));

  return (
    <Row gap="sm" wrap justify="flex-end">
      <Touchable
        aria-label={t('voice.changeItem', { name: line.name, unit: line.unit })}
        onPress={onPickItem}
        style={styles.item}
      >
        <ItemThumbnail itemId={line.itemId} name={line.name} />
        <Column fill>
          <Text weight="bold" numberOfLines={2}>
            {line.name}
          </Text>
          <Row gap="xs" wrap>
            <Amount color="link" valueVnd={calculateLineAmount(line)} />
            <Text variant="small" color="textSecondary">
              · {line.unit}
            </Text>
            <Icon icon={CircleCheck} size={16} color="success" />
          </Row>
        </Column>
      </Touchable>
      <Stepper
        name={line.name}
        value={formatQuantity(line.qty)}
        onDecrease={() => changeQuantity(-1)}
        onIncrease={() => changeQuantity(1)}
        onEdit={onEdit}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  item: {
    alignItems: 'center',
    flexBasis: 190,
    flexDirection: 'row',
    flexGrow: 1,
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
});
