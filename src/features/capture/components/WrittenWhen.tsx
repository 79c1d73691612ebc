import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Banner } from '@/components/feedback/Banner';
import { dayOf, HOUR, isoTextOf } from '@/domain/time/days';
import { useCore } from '@/hooks/useCore';
import { fullDue } from '@/i18n/wording/dates';
import type { CaptureForm } from '../hooks/useCaptureForm';

/** Says when a text that has waited was written, since its "tomorrow" counts from then. */
export function WrittenWhen({ form }: { form: CaptureForm }): ReactElement | null {
  const words = useWords();
  const { t } = words;
  const today = useCore((state) => state.today);
  const stamped = form.single?.row.isStamped ? form.single.row.writtenAt : undefined;
  const at = stamped ?? form.writtenAt;
  const isOld = useCore(({ now }) => now - at > HOUR || dayOf(at) < today);
  const isAllStamped = form.preview.rows.every(({ row }) => row.isStamped);
  if (!form.text.trim() || (stamped === undefined && (isAllStamped || !(isOld || form.hasWaited)))) return null;
  return (
    <Banner
      glyph={History}
      hue="accent"
      message={t('capture.written', { when: fullDue(words, isoTextOf(at), today) })}
      actions={
        isOld && stamped === undefined ? [{ label: t('capture.fromNow'), onPress: form.actions.readAsOfNow }] : []
      }
    />
  );
}
