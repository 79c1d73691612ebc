import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors, useLargeText, useWords } from '@/components/core/Appearance';
import { Text } from '@/components/core/Text';
import type { OnTimeRecord } from '@/domain/people/personRecord';
import type { Direction } from '@/domain/records/types';
import { percentText } from '@/i18n/wording/people';
import { DIRECTION_HUE } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';

interface Props {
  ledger: Direction;
  open: number;
  record: OnTimeRecord;
}

/** What stands with a person in one ledger. */
export function LedgerTile({ ledger, open, record: { closed, onTimePercent } }: Props): ReactElement {
  const words = useWords();
  const { t } = words;
  const hue = DIRECTION_HUE[ledger];
  return (
    <View
      accessible
      style={[styles.tile, !useLargeText() && styles.share, { backgroundColor: useColors()[`${hue}Soft`] }]}
    >
      <Text variant="strong" tone={hue}>
        {t(`people.balance.${ledger}`, { open })}
      </Text>
      <Text variant="caption">{t('people.closedCount', { closed })}</Text>
      {onTimePercent !== null && (
        <Text variant="caption">{t('people.onTimeRate', { rate: percentText(words, onTimePercent) })}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { padding: space.md, borderRadius: radius.field },
  share: { flex: 1 },
});
