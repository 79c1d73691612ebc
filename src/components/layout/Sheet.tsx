import X from 'lucide-react-native/icons/x';
import { use, useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Hue } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';
import { useColors, useWords } from '../core/Appearance';
import { Button } from '../core/Button';
import { FormScroll } from '../forms/FormScroll';
import { NoticeBar } from '../feedback/NoticeBar';
import { useNotices } from '../feedback/notices';
import { RoundButton } from '../core/RoundButton';
import { shieldSpot, TapShield } from '../core/TapShield';
import { useSheetMotion } from '../motion/useSheetMotion';
import { InFront } from './inFront';
import { Text } from '../core/Text';

interface Props {
  title: string;
  onClose: () => void;
  /** Pinned under the content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** On a screen this large the panel floats in the middle. */
const TABLET_SIDE = 600;

const countSheet = (change: number): void =>
  useNotices.setState(({ openSheets }) => ({ openSheets: openSheets + change }));

/** A panel over the screen, open for as long as it is rendered. */
export function Sheet({ title, onClose, footer, children }: Props): ReactElement {
  const colors = useColors();
  const { t } = useWords();
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const floats = Math.min(width, height) >= TABLET_SIDE;
  const { drag, sliding } = useSheetMotion(onClose);
  const failed = useNotices(({ current }) => current?.failure);

  // A link may open another screen over this one, and the sheet then waits with it.
  const inFront = use(InFront);

  useEffect(() => {
    if (!inFront) return;
    countSheet(1);
    return () => countSheet(-1);
  }, [inFront]);

  return (
    <Modal
      visible={inFront}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <KeyboardAvoidingView
          behavior="padding"
          style={[
            styles.backdrop,
            { backgroundColor: colors.scrim, paddingTop: top + space.lg },
            floats && styles.centred,
          ]}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={(event) => {
              shieldSpot(event);
              onClose();
            }}
            style={StyleSheet.absoluteFill}
          />
          <Animated.View
            style={[
              styles.panel,
              { backgroundColor: colors.page, borderColor: colors.line },
              floats ? styles.floating : { paddingBottom: bottom },
              sliding,
            ]}
          >
            <GestureDetector gesture={drag}>
              <View collapsable={false} style={styles.header}>
                <View style={[styles.grip, { backgroundColor: colors.inset }]} />
                <Text role="heading" aria-level={2} variant="title" numberOfLines={2} style={styles.title}>
                  {title}
                </Text>
                <RoundButton label={t('common.close')} glyph={X} onPress={onClose} />
              </View>
            </GestureDetector>
            <FormScroll style={styles.content}>{children}</FormScroll>
            {!!footer && <View style={styles.footer}>{footer}</View>}
            {failed && <NoticeBar />}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
      <TapShield />
    </Modal>
  );
}

interface ConfirmProps extends Pick<Props, 'title' | 'onClose'> {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  hue?: Hue;
  onConfirm: () => void;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  hue = 'late',
  onConfirm,
  ...sheet
}: ConfirmProps): ReactElement {
  const { t } = useWords();
  return (
    <Sheet {...sheet}>
      {!!message && <Text tone="muted">{message}</Text>}
      <Button label={confirmLabel} hue={hue} onPress={onConfirm} />
      <Button label={cancelLabel ?? t('common.cancel')} look="plain" onPress={sheet.onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end' },
  centred: { justifyContent: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    borderTopWidth: 1,
    borderTopLeftRadius: radius.headline,
    borderTopRightRadius: radius.headline,
  },
  floating: { borderWidth: 1, borderRadius: radius.headline },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.lg },
  grip: { position: 'absolute', top: 6, start: '45%', end: '45%', height: 4, borderRadius: radius.pill },
  title: { flex: 1, paddingStart: space.xs },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
});
