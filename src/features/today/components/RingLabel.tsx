import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLargeText, useWords } from '@/components/core/Appearance';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import type { Ring, RingName } from '@/domain/today/rings';
import { RING_HUES } from '@/theme/colors';

interface Props extends Ring {
  name: RingName;
  /** One of three across the small card. */
  small: boolean;
}

export function RingLabel({ name, done, total, small }: Props): ReactElement {
  const { t } = useWords();
  const largeText = useLargeText();
  const navigation = useNavigation();
  return (
    <Touchable
      label={t(`today.ringSpoken.${name}`, { done, total })}
      onPress={() => navigation.navigate('Ring', { name })}
      style={small && styles.across}
    >
      <Text variant={small && !largeText ? 'tab' : 'caption'} tone="muted" style={styles.name}>
        {t(small ? `today.ringInShort.${name}` : `today.ring.${name}`)}
      </Text>
      <Text
        variant={small ? 'strong' : 'figure'}
        tone={total ? RING_HUES[name] : 'muted'}
        style={!small && styles.figure}
      >
        {total ? t('today.share', { done, total }) : '–'}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  across: { flexGrow: 1 },
  name: { marginBottom: -2 },
  figure: { marginTop: -4, marginBottom: -3 },
});
