import Bell from 'lucide-react-native/icons/bell';
import { useState, type ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { isoTextOf, type Instant } from '@/domain/time/days';
import { useCore } from '@/hooks/useCore';
import { fullDue } from '@/i18n/wording/dates';
import { DraftLine } from './DraftLine';
import { ReminderSheet } from './ReminderSheet';

interface Props {
  remindAt: Instant | null;
  onChange: (remindAt: Instant | null) => void;
}

/** The user's own reminder, apart from the deadline. */
export function ReminderLine({ remindAt, onChange }: Props): ReactElement {
  const words = useWords();
  const { t } = words;
  const today = useCore((state) => state.today);
  const isAhead = useCore(({ now }) => remindAt !== null && remindAt > now);
  const [choosing, setChoosing] = useState(false);
  const name = t('nudges.reminder.label');
  const when = remindAt === null ? null : fullDue(words, isoTextOf(remindAt), today);
  const text = !when ? t('nudges.reminder.none') : isAhead ? when : t('nudges.reminder.passed', { when });
  return (
    <>
      <Touchable label={`${name}: ${text}`} onPress={() => setChoosing(true)}>
        <DraftLine glyph={Bell} name={name}>
          <Text variant="strong" tone={isAhead ? 'text' : 'muted'}>
            {text}
          </Text>
        </DraftLine>
      </Touchable>
      {choosing && <ReminderSheet remindAt={remindAt} onChange={onChange} onClose={() => setChoosing(false)} />}
    </>
  );
}
