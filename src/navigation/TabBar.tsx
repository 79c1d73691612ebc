import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Settings from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors, useWords } from '@/components/core/Appearance';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { COLUMN_WIDTH, space } from '@/theme/metrics';
import { AddButton } from './AddButton';
import type { TabName } from './routes';

const GLYPHS = { Today: Sun, Ledger: ListChecks, People: Users, Notes: NotebookPen, Settings };

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  name: TabName;
  selected: boolean;
}

function Tab({ name, selected, navigation }: TabProps): ReactElement {
  const label = useWords().t(`common.tabs.${name}`);
  const tone = selected ? 'accent' : 'muted';
  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={selected}
      onPress={() => navigation.navigate(name)}
      style={styles.tab}
    >
      <Icon glyph={GLYPHS[name]} size={23} tone={tone} />
      <Text variant="tab" tone={tone} centered numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View role="navigation" style={{ backgroundColor: useColors().card, paddingBottom: insets.bottom }}>
      <View style={styles.bar}>
        <View role="tablist" style={styles.tabs}>
          {state.routes.map(({ name }, index) => (
            <Tab key={name} name={name as TabName} selected={index === state.index} navigation={navigation} />
          ))}
        </View>
        <AddButton onPress={() => navigation.navigate('Capture')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flex: 1, flexDirection: 'row' },
  bar: { flexDirection: 'row', alignItems: 'center', width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 10, paddingBottom: space.sm },
});
