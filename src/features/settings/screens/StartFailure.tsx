import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useWords } from '@/components/Appearance';
import { Button } from '@/components/Button';
import { Blank } from '@/components/Placeholders';
import { restartApp } from '@/platform/display/adapter';
import { OpenElsewhereError } from '@/platform/sqlite/errors';
import { NewerDatabaseError } from '@/services/core/errors';

function causeOf(error: unknown): 'elsewhere' | 'newer' | 'unreadable' {
  if (error instanceof OpenElsewhereError) return 'elsewhere';
  return error instanceof NewerDatabaseError ? 'newer' : 'unreadable';
}

/** Shown in place of the whole app, so it cannot navigate. */
export function StartFailure({ error }: { error: unknown }): ReactElement {
  const { t } = useWords();
  const key = `settings.failure.${causeOf(error)}` as const;
  return (
    <ScrollView role="main" contentContainerStyle={styles.page}>
      <Blank glyph={TriangleAlert} hue="late" title={t(`${key}.title`)} hint={t(`${key}.hint`)}>
        <Button label={t('settings.failure.restart')} onPress={restartApp} />
      </Blank>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ page: { flexGrow: 1, justifyContent: 'center' } });
