import Mic from 'lucide-react-native/icons/mic';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, elevation, IconButton, radius, sizes, useToast } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { requestMicrophonePermission } from '../../../shared/redux/voice/microphonePermission';
import { draftClosed, selectIsMicrophoneDenied, selectVoiceDraft } from '../../../shared/redux/voice/voiceSlice';
import { VoiceOrderSheets } from './VoiceOrderSheets';

/** The round microphone button with its sheets. It is hidden while the permission is denied. */
export const VoiceOrderButton = memo(function VoiceOrderButton(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isDenied = useAppSelector(selectIsMicrophoneDenied);
  const hasDraft = useAppSelector(state => selectVoiceDraft(state) !== null);
  const [isOpen, setIsOpen] = useState(false);
  const openSheets = useAsyncAction(async () => {
    setIsOpen((await dispatch(requestMicrophonePermission())) === 'granted');
  }, showToast);

  function closeSheets(): void {
    setIsOpen(false);
    dispatch(draftClosed());
  }

  if (isDenied) {
    return null;
  }
  return (
    <View style={styles.button}>
      <IconButton
        icon={Mic}
        label={t(hasDraft ? 'voice.openDraft' : 'voice.start')}
        variant="primary"
        size={sizes.control}
        isRound
        onPress={() => openSheets.run()}
      />
      {hasDraft && !isOpen && <View style={styles.draftBadge} pointerEvents="none" />}
      {isOpen && <VoiceOrderSheets onClose={closeSheets} />}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  button: { ...elevation.card, borderRadius: radius.pill },
  draftBadge: {
    backgroundColor: colors.gold,
    borderColor: colors.background,
    borderRadius: radius.pill,
    borderWidth: 2,
    height: 18,
    position: 'absolute',
    right: 0,
    top: 0,
    width: 18,
  },
}));
