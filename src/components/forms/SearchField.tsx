import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, TOUCH } from '@/theme/metrics';
import { painted } from '@/theme/painted';
import { useColors } from '../core/Appearance';
import { BareInput } from './Field';
import { Icon } from '../core/Icon';

interface Props {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

/** Sits above a `GroupedList`. */
export function SearchField(props: Props): ReactElement {
  return (
    <View style={[styles.search, painted('backgroundColor', useColors().inset)]}>
      <Icon glyph={Search} />
      <BareInput
        {...props}
        placeholder={props.label}
        autoCorrect={false}
        autoCapitalize="none"
        clearButtonMode="while-editing"
        enterKeyHint="search"
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.lg,
    marginBottom: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
  },
  input: { flex: 1, minWidth: 0, minHeight: TOUCH },
});
