import { supportLimits } from '@tiemloc/domain';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import {
  ActionBar,
  createThemedStyles,
  fonts,
  IconButton,
  radius,
  Row,
  sizes,
  spacing,
  useTheme,
} from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { Ticket } from '../../../shared/api/generated';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { draftChanged } from '../../../shared/redux/support/ticketDraftsSlice';
import { sendTicketMessage } from '../../../shared/redux/support/ticketOperations';
import { selectTicketDraft } from '../../../shared/redux/support/ticketSelectors';
import { ErrorNotice } from '../../elements/ErrorNotice';

export function MessageComposer({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const { colors } = useTheme();
  const draft = useAppSelector(state => selectTicketDraft(state, ticket.id));
  const text = draft.trim();
  const send = useAsyncAction(() => dispatch(sendTicketMessage(ticket, text)));
  const maxLength = supportLimits.messageLength;
  const isTooLong = text.length > maxLength;

  return (
    <ActionBar>
      <ErrorNotice message={isTooLong ? t('common.form.tooLong', { maxLength }) : send.errorMessage} />
      <Row gap="sm" align="flex-end">
        <TextInput
          aria-label={t('support.message')}
          placeholder={t('support.messagePlaceholder')}
          placeholderTextColor={colors.textTertiary}
          maxFontSizeMultiplier={2}
          multiline
          value={draft}
          onChangeText={nextText => dispatch(draftChanged({ ticketId: ticket.id, text: nextText }))}
          style={styles.input}
        />
        <IconButton
          icon={SendHorizontal}
          label={t('support.send')}
          variant="primary"
          isDisabled={text === '' || isTooLong}
          onPress={send.run}
        />
      </Row>
    </ActionBar>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    backgroundColor: colors.input,
    borderRadius: radius.control,
    color: colors.text,
    flex: 1,
    fontFamily: fonts.medium,
    fontSize: 16,
    maxHeight: 140,
    minHeight: sizes.touchTarget,
    minWidth: 0,
    outlineWidth: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
  },
}));
