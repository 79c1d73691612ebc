import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors, useWords } from '@/components/core/Appearance';
import { Screen } from '@/components/layout/Screen';
import { Segmented } from '@/components/forms/Segmented';
import type { Scope } from '@/domain/widgets/snapshotFormat';
import { WIDGET_NAMES } from '@/platform/widgets/types';
import { radius, space } from '@/theme/metrics';
import { DrawnWidget } from '../components/DrawnWidget';
import { useLiveWidgets } from '../hooks/useLiveWidgets';
import { scopeOptions } from '../scopeOptions';

const PLACEMENTS = {
  medium: { widgetName: WIDGET_NAMES.list, width: 340, height: 184 },
  small: { widgetName: WIDGET_NAMES.list, width: 164, height: 164 },
  counts: { widgetName: WIDGET_NAMES.counts, width: 164, height: 80 },
  large: { widgetName: WIDGET_NAMES.list, width: 340, height: 370 },
  smallest: { widgetName: WIDGET_NAMES.list, width: 130, height: 110 },
};
const TEXT_SCALES = ['1', '1.3', '2'].map((value) => ({ value, label: `Text × ${value}` }));

/** For developers: the Android widgets' own trees, on the app's data, with buttons that work. */
export function GalleryScreen(): ReactElement {
  const words = useWords();
  const [scope, setScope] = useState<Scope>('both');
  const [textScale, setTextScale] = useState('1');
  const widgets = useLiveWidgets();
  const wallpaper = { backgroundColor: useColors().muted };

  return (
    <Screen title="Widget gallery" wide>
      <Segmented label="Ledger" options={scopeOptions(words)} value={scope} onChange={setScope} />
      <Segmented label="Text size" options={TEXT_SCALES} value={textScale} onChange={setTextScale} />
      {(['light', 'dark'] as const).map((scheme) => (
        <View key={scheme} style={[styles.home, wallpaper]}>
          {Object.entries(PLACEMENTS).map(([name, placement]) => (
            <DrawnWidget key={name} {...{ widgets, scheme, scope, ...placement }} textScale={Number(textScale)} />
          ))}
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  home: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md, padding: space.sm, borderRadius: radius.headline },
});
