import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FieldScrollView } from '../components/FieldScrollView';
import { IconButton } from '../components/IconButton';
import { Row } from '../components/Row';
import { Text } from '../components/Text';
import { createThemedStyles } from '../theme/createThemedStyles';
import { motion, radius, sizes, spacing } from '../tokens';
import { Overlay } from './Overlay';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  /** Set while `onClose` may leave the sheet open, because a swipe would already have hidden it. */
  isSwipeDisabled?: boolean;
}

const HANDLE_HEIGHT = 24;
/** The library ignores a move to position 0, so a sheet that filled its container would stay behind the keyboard. */
const MIN_TOP_GAP = spacing.sm;
const ANIMATION_CONFIG = { duration: motion.sheetDurationMs };

/**
 * Open while it is mounted. Its content renders in a portal, one commit after the parent, so a text
 * input must keep its state inside the content (as form fields do), or typing would lose accents.
 */
export function Sheet({
  title,
  onClose,
  footer,
  isSwipeDisabled,
  children,
}: PropsWithChildren<SheetProps>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [containerHeight, setContainerHeight] = useState<number>();
  const maxHeight = containerHeight && containerHeight - HANDLE_HEIGHT - MIN_TOP_GAP;

  return (
    <Overlay onClose={onClose}>
      <View
        style={[styles.container, { marginTop: insets.top + spacing.lg }]}
        pointerEvents="box-none"
        onLayout={event => setContainerHeight(event.nativeEvent.layout.height)}
      >
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={ANIMATION_CONFIG}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          enableContentPanningGesture={false}
          enablePanDownToClose={!isSwipeDisabled}
          onClose={onClose}
        >
          <BottomSheetView>
            <View role="dialog" aria-label={title} style={{ maxHeight, paddingBottom: insets.bottom + spacing.sm }}>
              <Row style={styles.header}>
                <Text variant="heading" role="heading" maxFontSizeMultiplier={1.3} fill>
                  {title}
                </Text>
                <IconButton icon={X} label={t('common.close')} isRound onPress={onClose} />
              </Row>
              <FieldScrollView contentContainerStyle={styles.section}>{children}</FieldScrollView>
              {footer ? <View style={styles.section}>{footer}</View> : null}
            </View>
          </BottomSheetView>
        </BottomSheet>
      </View>
    </Overlay>
  );
}

// The library's own background and handle announce English labels to screen readers.
function SheetBackground(): ReactElement {
  return <View style={useStyles().background} />;
}

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { alignSelf: 'center', flex: 1, maxWidth: sizes.maxContentWidth, width: '100%' },
  background: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
  },
  handle: { alignItems: 'center', height: HANDLE_HEIGHT, justifyContent: 'center' },
  handleBar: { backgroundColor: colors.track, borderRadius: radius.pill, height: 4, width: 40 },
  header: { paddingHorizontal: spacing.lg },
  section: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
