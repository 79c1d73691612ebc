import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '@/components/core/Appearance';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import type { Ring, RingName } from '@/domain/today/rings';
import { RING_HUES } from '@/theme/colors';
import { space } from '@/theme/metrics';

interface Props extends Ring {
  name: RingName;
  /** A remark beside the count. */
  note?: string;
}

export function RingLabel({ name, done, total, note }: Props): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <Touchable
      label={[t(`today.ringSpoken.${name}`, { done, total }), note].filter(Boolean).join(' ')}
      onPress={() => navigation.navigate('Ring', { name })}
    >
      <Text variant="caption" tone="muted">
        {t(`today.ring.${name}`)}
      </Text>
      <View style={styles.count}>
        <Text variant="figure" tone={total ? RING_HUES[name] : 'muted'}>
          {t('today.share', { done, total })}
        </Text>
        {!!note && (
          <Text variant="label" tone="warning">
            {note}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  count: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm, marginTop: -space.xs },
});
