import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { COLUMN_WIDTH, radius, space } from '@/theme/metrics';
import { painted } from '@/theme/painted';
import { useColors, useWords } from '../core/Appearance';
import { showNotice, useNotices } from './notices';
import { Text } from '../core/Text';
import { Touchable } from '../core/Touchable';

const SHOWN_MS = 7000;

/** Floats over the bottom of whatever holds it. */
export function NoticeBar(): ReactElement | null {
  const notice = useNotices(({ current }) => current);
  const colors = useColors();
  const { t } = useWords();

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.message);
    if (notice.failure) return;
    const timer = setTimeout(() => showNotice(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  if (!notice) return null;
  const actions = [notice.action, notice.failure && { label: t('common.close'), onPress: undefined }].filter(
    (each) => !!each,
  );
  return (
    <View style={styles.anchor}>
      <View role={notice.failure ? 'alert' : 'status'} style={[styles.bar, painted('backgroundColor', colors.notice)]}>
        <Text variant="caption" tone="onNotice" style={styles.message}>
          {notice.message}
        </Text>
        {actions.map((action) => (
          <Touchable
            key={action.label}
            label={action.label}
            onPress={() => {
              showNotice(null);
              action.onPress?.();
            }}
          >
            <Text variant="label" tone="noticeAction" centered>
              {action.label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    start: space.lg,
    end: space.lg,
    bottom: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    minHeight: 52,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.field,
  },
  // Actions that need more than the rest of the line go underneath.
  message: { flexGrow: 1, flexShrink: 1, flexBasis: '70%', paddingVertical: space.md },
});
