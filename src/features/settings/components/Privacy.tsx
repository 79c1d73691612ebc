import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Webhook from 'lucide-react-native/icons/webhook';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '@/components/core/Appearance';
import { Card } from '@/components/core/Card';
import { Icon } from '@/components/core/Icon';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { Text } from '@/components/core/Text';
import { space } from '@/theme/metrics';

const WAYS_OUT = [
  ['sync', RefreshCw],
  ['ai', Sparkles],
  ['connections', Webhook],
  ['sharing', Share],
  ['system', Smartphone],
] as const;

export function Privacy(): ReactElement {
  const { t } = useWords();
  return (
    <>
      <SectionTitle>{t('settings.privacy.title')}</SectionTitle>
      <Card>
        <Text>{t('settings.privacy.local')}</Text>
        {WAYS_OUT.map(([way, glyph]) => (
          <View key={way} style={styles.way}>
            <Icon glyph={glyph} />
            <Text variant="caption" tone="muted" style={styles.words}>
              {t(`settings.privacy.${way}`)}
            </Text>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ way: { flexDirection: 'row', gap: space.md }, words: { flex: 1 } });
