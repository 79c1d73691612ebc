import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useWords } from '../core/Appearance';
import { ConfirmSheet } from '../layout/Sheet';
import { useUnsavedWork } from './unsavedWork';

/** Asks before typed text is thrown away. */
export function DiscardSheet(props: { title?: string; onConfirm: () => void; onClose: () => void }): ReactElement {
  const { t } = useWords();
  return (
    <ConfirmSheet
      {...props}
      title={props.title ?? t('common.discardTitle')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
    />
  );
}

/** Asks before its screen closes on work that is not saved. */
export function DiscardGuard({ unsaved, title }: { unsaved: boolean; title?: string }): ReactElement | null {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  useUnsavedWork(unsaved);
  return (
    leaving && (
      <DiscardSheet title={title} onConfirm={() => navigation.dispatch(leaving)} onClose={() => setLeaving(null)} />
    )
  );
}
