import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/components/core/Appearance';
import { WIDGET_NAMES } from '@/platform/widgets/types';
import { DARK } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';
import type { LiveWidgets } from '../hooks/useLiveWidgets';
import { DrawnWidget } from './DrawnWidget';

const WIDEST = 364;
const HEIGHTS = { large: 244, small: 164, counts: 80 };

/** The large, small and counts widgets, as they would sit on a home screen. */
export function HomeScreenPreview({ widgets }: { widgets: LiveWidgets }): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const half = (width - space.sm) / 2;
  const shared = { widgets, scheme: colors === DARK ? 'dark' : 'light', textScale: 1 } as const;
  return (
    <View style={[styles.wallpaper, { backgroundColor: colors.accentSoft }]}>
      <View style={styles.grid} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && (
          <>
            <DrawnWidget {...shared} widgetName={WIDGET_NAMES.list} width={width} height={HEIGHTS.large} />
            <View style={styles.pair}>
              <DrawnWidget {...shared} widgetName={WIDGET_NAMES.list} width={half} height={HEIGHTS.small} />
              <DrawnWidget {...shared} widgetName={WIDGET_NAMES.counts} width={half} height={HEIGHTS.counts} />
            </View>
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wallpaper: { alignItems: 'center', padding: space.md, borderRadius: radius.headline },
  grid: { width: '100%', maxWidth: WIDEST, height: HEIGHTS.large + space.sm + HEIGHTS.small, gap: space.sm },
  pair: { flexDirection: 'row', gap: space.sm },
});
