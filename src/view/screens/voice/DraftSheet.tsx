import { calculateLineAmount, calculateSum } from '@tiemloc/domain';
import Mic from 'lucide-react-native/icons/mic';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, Sheet, Text, useToast } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDependencies } from '../../../hooks/useDependencies';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { confirmDraft } from '../../../shared/redux/voice/confirmDraft';
import { needsReview, type DraftLine } from '../../../shared/redux/voice/VoiceDraft';
import { SaleTotalRow } from '../../elements/SaleTotalRow';
import { EditDraftLineSheet } from './EditDraftLineSheet';
import { FlaggedLineCard } from './FlaggedLineCard';
import { MatchedLineRow } from './MatchedLineRow';
import { RematchLineSheet } from './RematchLineSheet';
import { TranscriptCard } from './TranscriptCard';

interface DraftSheetProps {
  transcript: string;
  lines: DraftLine[];
  onSpeak: () => void;
  onType: () => void;
  onClose: () => void;
}

export function DraftSheet({ transcript, lines, onSpeak, onType, onClose }: DraftSheetProps): ReactElement {
  const { t } = useTranslation();
  const [editedLine, setEditedLine] = useState<DraftLine>();
  const [rematchedLine, setRematchedLine] = useState<DraftLine>();

  if (editedLine) {
    return <EditDraftLineSheet line={editedLine} onClose={() => setEditedLine(undefined)} />;
  }
  if (rematchedLine) {
    return <RematchLineSheet line={rematchedLine} onClose={() => setRematchedLine(undefined)} />;
  }
  return (
    <Sheet title={t('voice.draftTitle')} onClose={onClose} footer={<DraftFooter lines={lines} onSpeak={onSpeak} />}>
      <TranscriptCard transcript={transcript} lines={lines} onEdit={onType} />
      {lines.map(line => {
        const LineView = needsReview(line) ? FlaggedLineCard : MatchedLineRow;
        return (
          <LineView
            key={line.id}
            line={line}
            onEdit={() => setEditedLine(line)}
            onPickItem={() => setRematchedLine(line)}
          />
        );
      })}
    </Sheet>
  );
}

function DraftFooter({ lines, onSpeak }: Pick<DraftSheetProps, 'lines' | 'onSpeak'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { haptics } = useDependencies();
  const unpricedLine = lines.find(line => line.needsPrice);
  const confirmation = useAsyncAction(() => {
    haptics.trigger('success');
    return dispatch(confirmDraft());
  }, showToast);

  return (
    <>
      {unpricedLine ? (
        <Text weight="semibold" color="warning" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {t('voice.priceMissing', { name: unpricedLine.name })}
        </Text>
      ) : (
        <SaleTotalRow lines={lines} totalVnd={calculateSum(lines.map(calculateLineAmount))} />
      )}
      <Row gap="sm" align="stretch">
        <Button label={t('voice.speakAgain')} icon={Mic} variant="tonal" onPress={onSpeak} />
        <Button
          label={t('sell.addToSale')}

          fill
          isDisabled={unpricedLine !== undefined}
          onPress={() => confirmation.run()}
        />
      </Row>
    </>
  );
}
