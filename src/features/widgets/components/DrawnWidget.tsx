import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';
import { widgetTrees, type Placement } from '../android/widgetTrees';
import type { LiveWidgets } from '../hooks/useLiveWidgets';
import { DrawnTree, type NativeNode } from './DrawnTree';

interface Props extends Placement {
  widgets: LiveWidgets;
  scheme: 'light' | 'dark';
}

/** One widget, from the same tree that Android is sent. A tree mirrors Arabic by itself, so it is laid out from the left. */
export function DrawnWidget({ widgets: { content, onClick }, scheme, ...placement }: Props): ReactElement {
  const { width, height } = placement;
  return (
    <View {...{ dir: 'ltr' }} style={[styles.widget, { width, height }]}>
      {content && (
        <DrawnTree node={buildWidgetTree(widgetTrees(content, placement)[scheme]) as NativeNode} onClick={onClick} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  widget: { overflow: 'hidden', ...Platform.select({ native: { direction: 'ltr' } as const }) },
});
