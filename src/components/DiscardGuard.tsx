import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useWords } from './Appearance';
import { ConfirmSheet } from './Sheet';

/** Asks before its screen closes on typed text that is not saved. */
export function DiscardGuard({ unsaved, title }: { unsaved: boolean; title?: string }): ReactElement | null {
  const { t } = useWords();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  return (
    leaving && (
      <ConfirmSheet
        title={title ?? t('common.discardTitle')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('common.keepEditing')}
        onConfirm={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    )
  );
}
