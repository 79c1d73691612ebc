import { useState, type ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Button } from '@/components/core/Button';
import { Chip, Chips } from '@/components/core/Chip';
import { Text } from '@/components/core/Text';
import { FieldError } from '@/components/forms/Field';
import { Sheet } from '@/components/layout/Sheet';
import type { Item } from '@/domain/records/types';
import { KINDS, kindOf, plainPattern, timingWith } from '@/domain/repeats/choices';
import type { Timing } from '@/domain/repeats/editing';
import { patternOn } from '@/domain/repeats/patternOn';
import type { Pattern } from '@/domain/repeats/types';
import type { Day } from '@/domain/time/days';
import { dueDay } from '@/domain/time/due';
import { useCore } from '@/hooks/useCore';
import { useRepeatSummary } from '../../hooks/useRepeatSummary';
import { DayRow } from './DayRow';
import { EndChoice } from './EndChoice';
import { PatternChoice } from './PatternChoice';

interface Props {
  timing: Timing;
  stored?: Item;
  onPick: (edits: Partial<Timing>) => void;
  onClose: () => void;
}

export function RepeatSheet({ timing, stored, onPick, onClose }: Props): ReactElement {
  const { t } = useWords();
  const today = useCore((state) => state.today);
  const week = useCore((state) => state.settings);
  const [start, setStart] = useState(timing.dueAt ? dueDay(timing.dueAt) : today);
  const [repeat, setRepeat] = useState(timing.repeat);
  const chosen = timingWith(timing, repeat, start, week);
  const summary = useRepeatSummary(chosen, stored);
  const first = chosen.dueAt ? dueDay(chosen.dueAt) : start;
  const endsTooSoon = !!repeat?.until && repeat.until < first;

  const setPattern = (pattern: Pattern): void => setRepeat({ until: null, count: null, ...repeat, pattern });
  const startOn = (day: Day): void => {
    setStart(day);
    if (repeat) setPattern(patternOn(day, repeat.pattern, week));
  };
  const pick = (): void => {
    onPick(chosen.dueAt === timing.dueAt ? { repeat } : chosen);
    onClose();
  };

  const footer = (
    <>
      {endsTooSoon && <FieldError>{t('repeat.endsTooSoon')}</FieldError>}
      <Button label={t('repeat.set')} disabled={endsTooSoon} onPress={pick} />
    </>
  );
  return (
    <Sheet title={t('repeat.name')} onClose={onClose} footer={footer}>
      <Chips>
        <Chip label={t('repeat.kind.never')} selected={!repeat} onPress={() => setRepeat(null)} />
        {KINDS.map((kind) => {
          const selected = !!repeat && kindOf(repeat.pattern) === kind;
          const choose = (): void => void (selected || setPattern(plainPattern(kind, start)));
          return <Chip key={kind} label={t(`repeat.kind.${kind}`)} selected={selected} onPress={choose} />;
        })}
      </Chips>
      {repeat && summary && (
        <>
          <PatternChoice pattern={repeat.pattern} start={start} onChange={setPattern} />
          <DayRow title={t('repeat.starts')} day={first} onChange={startOn} />
          <EndChoice repeat={repeat} first={first} number={stored?.turn?.number ?? 1} onChange={setRepeat} />
          <Text tone="muted" aria-live="polite">
            {`${summary.rule}\n${summary.days}`}
          </Text>
        </>
      )}
    </Sheet>
  );
}
