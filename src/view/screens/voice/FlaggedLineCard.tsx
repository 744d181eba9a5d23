import { calculateLineAmount, formatQuantity } from '@tiemloc/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Amount,
  Button,
  Column,
  createThemedStyles,
  Icon,
  IconButton,
  radius,
  Row,
  spacing,
  Text,
} from '../../../design-system';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { selectItem } from '../../../shared/redux/items/itemSelectors';
import { createItemChanges, type DraftLine } from '../../../shared/redux/voice/VoiceDraft';
import { draftLineChanged } from '../../../shared/redux/voice/voiceSlice';
import { ItemUnitRow } from '../../elements/itemPicker/ItemUnitRow';
import type { DraftLineProps } from './MatchedLineRow';

export function FlaggedLineCard({ line, onEdit, onPickItem }: DraftLineProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  // A spoken or entered price already marks the line as free text.
  const showsSuggestions = line.itemId === null && line.needsPrice && line.suggestions.length > 0;
  const reasonKey = line.itemId === null ? 'voice.notListed' : 'voice.itemHasNoPrice';

  return (
    <View style={styles.card}>
      <Row>
        <Icon icon={TriangleAlert} color="warning" />
        <Column fill>
          <Text variant="label" weight="bold">
            {`${line.name} ×\u00a0${formatQuantity(line.qty)}`}
          </Text>
          <Row gap="sm" wrap>
            {!line.needsPrice && <Amount color="link" valueVnd={calculateLineAmount(line)} />}
            <Text variant="small" weight="bold" color="warning">
              {t('voice.needsReview')}
            </Text>
          </Row>
        </Column>
        <IconButton
          icon={Trash2}
          label={t('voice.removeLine', { name: line.name })}
          variant="plain"
          onPress={() => dispatch(draftLineChanged({ id: line.id, qty: 0 }))}
        />
      </Row>
      <Text color="warning">{t(showsSuggestions ? 'voice.suggestionsHint' : reasonKey)}</Text>
      {showsSuggestions &&
        line.suggestions.map(suggestion => (
          <Suggestion key={`${suggestion.itemId}/${suggestion.unit}`} line={line} {...suggestion} />
        ))}
      <Row gap="sm" align="stretch" stackOnLargeText>
        <Button label={t('products.pick')} icon={Search} variant="outlined" size="medium" fill onPress={onPickItem} />
        <Button
          label={t(line.needsPrice ? 'voice.enterPrice' : 'voice.editPrice')}
          icon={Pencil}
          variant="outlined"
          size="medium"
          fill
          onPress={onEdit}
        />
      </Row>
    </View>
  );
}

function Suggestion({ line, itemId, unit }: { line: DraftLine; itemId: string; unit: string }): ReactElement | null {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const item = useAppSelector(state => selectItem(state, itemId));
  return item ? (
    <View style={styles.suggestion}>
      <ItemUnitRow
        item={item}
        unit={unit}
        onPress={() => dispatch(draftLineChanged(createItemChanges(line, item, unit)))}
      />
    </View>
  ) : null;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.warningFill,
    borderColor: colors.gold,
    borderRadius: radius.card,
    borderWidth: 1,
    gap: spacing.sm,
    padding: spacing.md,
  },
  suggestion: { backgroundColor: colors.card, borderRadius: radius.control, paddingHorizontal: spacing.sm },
}));
