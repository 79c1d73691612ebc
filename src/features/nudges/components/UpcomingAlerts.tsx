import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '@/components/core/Appearance';
import { Button } from '@/components/core/Button';
import { RowGroup } from '@/components/lists/RowGroup';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { Text } from '@/components/core/Text';
import { useCore } from '@/hooks/useCore';
import { shortMoment } from '@/i18n/wording/dates';
import { separator } from '@/i18n/wording/punctuation';
import { space } from '@/theme/metrics';
import { usePlan } from '../hooks/usePlan';
import { Aside } from './Aside';

const SHOWN_AT_FIRST = 6;

/** What this device will show, word for word. */
export function UpcomingAlerts(): ReactElement {
  const words = useWords();
  const { t } = words;
  const now = useCore((state) => state.now);
  const today = useCore((state) => state.today);
  const rings = useCore(({ device }) => device.ringEnabled);
  const upcoming = usePlan(({ alerts }) => alerts).filter(({ fireAt }) => fireAt > now);
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? upcoming : upcoming.slice(0, SHOWN_AT_FIRST);

  return (
    <>
      <SectionTitle>{t('nudges.settings.upcoming')}</SectionTitle>
      {shown.length === 0 ? (
        <Aside>{t(rings ? 'nudges.settings.noUpcoming' : 'nudges.notRinging')}</Aside>
      ) : (
        <RowGroup>
          {shown.map(({ id, fireAt, silent, title, body, data }) => (
            <View key={id} accessible style={styles.alert}>
              <Text variant="label" tone={silent ? 'muted' : 'accent'}>
                {shortMoment(words, fireAt, today) + (silent ? separator(words) + t('nudges.settings.silent') : '')}
              </Text>
              <Text variant="strong" typed={data.kind === 'single'}>
                {title}
              </Text>
              <Text variant="caption" tone="muted">
                {body}
              </Text>
            </View>
          ))}
        </RowGroup>
      )}
      {shown.length < upcoming.length && (
        <Button
          look="plain"
          label={t('nudges.settings.showAll', { total: upcoming.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ alert: { paddingHorizontal: space.lg, paddingVertical: space.md } });
