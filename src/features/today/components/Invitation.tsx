import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MARK, ThreeRings } from '@/components/charts/ThreeRings';
import { useWords } from '@/components/core/Appearance';
import { Card } from '@/components/core/Card';
import { Text } from '@/components/core/Text';
import { Examples } from '@/features/capture';
import { space } from '@/theme/metrics';

/** Stands in for the rings while there is nothing to count. */
export function Invitation(): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <>
      <Card style={styles.card}>
        <ThreeRings shares={MARK} size={96} />
        <Text variant="large" centered>
          {t('today.invitation')}
        </Text>
      </Card>
      <Examples onPick={(text) => navigation.navigate('Capture', { text, source: 'typed' })} />
    </>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', padding: space.xl, gap: space.lg } });
