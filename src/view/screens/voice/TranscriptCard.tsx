import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, Icon, radius, spacing, Text, Touchable } from '../../../design-system';
import { needsReview, type DraftLine } from '../../../shared/redux/voice/VoiceDraft';

/** Keeps the lines below the transcript in view. */
const MAX_FONT_SCALE = 1.4;

interface TranscriptCardProps {
  transcript: string;
  lines?: DraftLine[];
  onEdit: () => void;
}

/** Cuts the transcript around each line's spoken name. A name that a correction assembled is not found, and stays plain. */
function splitTranscript(transcript: string, lines: DraftLine[]): { text: string; line?: DraftLine }[] {
  const parts = [];
  let remainder = transcript;
  for (const line of lines) {
    const index = remainder.indexOf(line.spokenName);
    if (index !== -1) {
      parts.push({ text: remainder.slice(0, index) }, { text: line.spokenName, line });
      remainder = remainder.slice(index + line.spokenName.length);
    }
  }
  return [...parts, { text: remainder }];
}

export function TranscriptCard({ transcript, lines = [], onEdit }: TranscriptCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable aria-label={t('voice.editTranscript', { transcript })} onPress={onEdit} style={styles.card}>
      <View style={styles.icon}>
        <Icon icon={AudioLines} size={22} color="onPrimary" />
      </View>
      <Text variant="label" weight="medium" maxFontSizeMultiplier={MAX_FONT_SCALE} fill>
        “
        {splitTranscript(transcript, lines).map(({ text, line }, index) =>
          line ? (
            <Text
              key={index}
              variant="label"
              weight="bold"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              color={needsReview(line) ? 'warning' : 'text'}
            >
              {text}
            </Text>
          ) : (
            text
          ),
        )}
        ”
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    alignItems: 'center',
    backgroundColor: colors.tint,
    borderRadius: radius.card,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
  },
  icon: {
    alignItems: 'center',
    backgroundColor: colors.primary,
    borderRadius: radius.pill,
    height: 44,
    justifyContent: 'center',
    width: 44,
  },
}));
