import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';
import { useColors, useWords } from '@/components/Appearance';
import { Screen } from '@/components/Screen';
import { Segmented } from '@/components/Segmented';
import { UNDO_MILLISECONDS } from '@/domain/widgets/buildSnapshot';
import type { Scope } from '@/domain/widgets/snapshotFormat';
import { useStored } from '@/hooks/useStored';
import { WIDGET_NAMES } from '@/platform/widgets/types';
import { openLink } from '@/services/links';
import { drawnWidgets } from '@/services/widgets/live';
import { radius, space } from '@/theme/metrics';
import { widgetTrees } from '../android/widgetTrees';
import { scopeOptions } from '../scopeOptions';
import { DrawnTree, type NativeNode } from './DrawnTree';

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
  const { data: content, refetch } = useStored(['widgetGallery'], drawnWidgets.content);
  const wallpaper = { backgroundColor: useColors().muted };

  function onClick(action: string, { itemId = '', uri = '' }: Record<string, string>): void {
    if (action !== 'done' && action !== 'undo') return openLink(uri.replace(/^\w+:\/\//, ''));
    void drawnWidgets.press(action, itemId).then(() => setTimeout(refetch, UNDO_MILLISECONDS));
  }

  return (
    <Screen title="Widget gallery" wide>
      <Segmented label="Ledger" options={scopeOptions(words)} value={scope} onChange={setScope} />
      <Segmented label="Text size" options={TEXT_SCALES} value={textScale} onChange={setTextScale} />
      {content &&
        (['light', 'dark'] as const).map((scheme) => (
          <View key={scheme} {...{ dir: 'ltr' }} style={[styles.home, wallpaper]}>
            {Object.entries(PLACEMENTS).map(([name, placement]) => {
              const tree = widgetTrees(content, { ...placement, scope, textScale: Number(textScale) })[scheme];
              const { width, height } = placement;
              return (
                <View
                  key={name}
                  role="group"
                  aria-label={`${name} ${scheme}`}
                  style={{ width, height, overflow: 'hidden' }}
                >
                  <DrawnTree node={buildWidgetTree(tree) as NativeNode} onClick={onClick} />
                </View>
              );
            })}
          </View>
        ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  home: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md, padding: space.sm, borderRadius: radius.headline },
});
