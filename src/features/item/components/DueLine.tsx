import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { deadlineOf, dueDay, type Due } from '@/domain/time/due';
import { useCore } from '@/hooks/useCore';
import { fullDue } from '@/i18n/wording/dates';
import { hijriDateText } from '@/i18n/wording/hijri';
import { DraftLine } from './DraftLine';
import { DueSheet } from './DueSheet';

interface Props {
  dueAt: Due | null;
  /** False for a date that is already saved. */
  warnsOfPast: boolean;
  saidInHijri?: boolean;
  onChange: (dueAt: Due) => void;
}

export function DueLine({ dueAt, warnsOfPast, saidInHijri, onChange }: Props): ReactElement {
  const words = useWords();
  const { t } = words;
  const today = useCore((state) => state.today);
  const showHijri = useCore(({ settings }) => settings.showHijri);
  const warns = useCore(({ now }) => warnsOfPast && !!dueAt && deadlineOf(dueAt) < now);
  const [picking, setPicking] = useState(false);
  const name = t('capture.due');
  const text = dueAt ? fullDue(words, dueAt, today) : t('item.section.noDate');
  const hijri = dueAt && (saidInHijri || showHijri) ? hijriDateText(words, dueDay(dueAt)) : '';
  const spoken = [text, hijri, warns && t('capture.past')].filter(Boolean).join('. ');
  return (
    <>
      <Touchable label={`${name}: ${spoken}`} onPress={() => setPicking(true)}>
        <DraftLine glyph={Calendar} name={name}>
          <Text variant="strong" tone={dueAt ? 'text' : 'muted'}>
            {text}
          </Text>
          {!!hijri && (
            <Text variant="caption" tone="muted">
              {hijri}
            </Text>
          )}
          {warns && (
            <Text variant="caption" tone="warning">
              {t('capture.past')}
            </Text>
          )}
        </DraftLine>
      </Touchable>
      {picking && (
        <DueSheet
          title={name}
          confirmLabel={t('capture.setDate')}
          initial={dueAt ?? today}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
