import Calendar from 'lucide-react-native/icons/calendar';
import Flag from 'lucide-react-native/icons/flag';
import Type from 'lucide-react-native/icons/type';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactElement } from 'react';
import { useWords } from '@/components/Appearance';
import { RowGroup } from '@/components/Card';
import { Chip, Chips, Tag } from '@/components/Chip';
import { BareInput } from '@/components/Field';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { addDays } from '@/domain/days';
import { deadlineOf, dueDay, onDay } from '@/domain/due';
import type { ItemDraft, PersonChoice } from '@/domain/itemDraft';
import { DIRECTIONS, URGENCIES } from '@/domain/records';
import { foldedName, searchPeople } from '@/domain/search';
import { fold } from '@/domain/text';
import { startOfNextWeek } from '@/domain/workingTime';
import { useCore } from '@/hooks/useCore';
import { fullDue } from '@/i18n/wording/dates';
import { DIRECTION_HUE } from '@/theme/colors';
import { DraftLine } from './DraftLine';
import { DueSheet } from './DueSheet';

const MOST_SUGGESTIONS = 4;

interface Props {
  draft: ItemDraft;
  onEdit: (edits: Partial<ItemDraft>) => void;
  directionGuessed?: boolean;
  /** Stored people who fit the name that was read. */
  personChoices?: PersonChoice[];
}

/** The five fields that Capture, Welcome and Item Detail all edit. */
export function DraftFields({ draft, onEdit, directionGuessed, personChoices = [] }: Props): ReactElement {
  const words = useWords();
  const { t } = words;
  const { today, now, people, settings } = useCore((state) => state);
  const [picking, setPicking] = useState(false);
  const { dueAt, person } = draft;
  const unmatched = person && !person.id ? fold(person.name) : '';
  const similar = unmatched ? searchPeople(people.values(), unmatched) : [];
  const suggestions = (personChoices.length ? personChoices : similar).slice(0, MOST_SUGGESTIONS);
  const dueText = dueAt ? fullDue(words, dueAt, today) : t('item.section.noDate');
  const personLabel = t(`capture.person.${draft.direction}`);
  const quickDays = [
    { label: t('calendar.today'), day: today },
    { label: t('calendar.tomorrow'), day: addDays(today, 1) },
    { label: t('calendar.nextWeek'), day: startOfNextWeek(today, settings) },
    { label: t('item.section.noDate'), day: null },
  ];

  return (
    <>
      <Segmented
        label={t('capture.ledger')}
        value={draft.direction}
        onChange={(direction) => onEdit({ direction })}
        options={DIRECTIONS.map((value) => ({ value, label: t(`item.direction.${value}`), hue: DIRECTION_HUE[value] }))}
      />
      {directionGuessed && (
        <Text variant="caption" tone="muted" centered>
          {t('capture.guessed')}
        </Text>
      )}
      <RowGroup>
        <DraftLine glyph={Type} name={t('capture.title')}>
          <BareInput
            label={t('capture.title')}
            variant="strong"
            multiline
            submitBehavior="blurAndSubmit"
            value={draft.title}
            onChangeText={(title) => onEdit({ title })}
          />
        </DraftLine>
        <DraftLine glyph={User} name={personLabel}>
          <BareInput
            label={personLabel}
            variant="strong"
            placeholder={t('capture.nobody')}
            value={person?.name ?? ''}
            onChangeText={(name) => onEdit({ person: name ? { id: null, name } : null })}
          />
          {!!unmatched && (
            <Chips>
              {!similar.some((each) => foldedName(each) === unmatched) && (
                <Tag label={t('capture.newPerson')} hue="accent" />
              )}
              {suggestions.map(({ id, name }) => (
                <Chip key={id} label={name} onPress={() => onEdit({ person: { id, name } })} />
              ))}
            </Chips>
          )}
        </DraftLine>
        <Touchable label={`${t('capture.due')}: ${dueText}`} onPress={() => setPicking(true)}>
          <DraftLine glyph={Calendar} name={t('capture.due')}>
            <Text variant="strong">{dueText}</Text>
            {!!dueAt && deadlineOf(dueAt) < now && (
              <Text variant="caption" tone="warning">
                {t('capture.past')}
              </Text>
            )}
          </DraftLine>
        </Touchable>
        <DraftLine glyph={Flag} name={t('capture.urgency')}>
          <Chips>
            {URGENCIES.map((urgency) => (
              <Chip
                key={urgency}
                label={t(`item.urgency.${urgency}`)}
                hue={urgency === 'high' ? 'late' : 'accent'}
                selected={urgency === draft.urgency}
                onPress={() => onEdit({ urgency })}
              />
            ))}
          </Chips>
        </DraftLine>
      </RowGroup>
      <Chips>
        {quickDays.map(({ label, day }) => (
          <Chip
            key={label}
            label={label}
            selected={day === (dueAt && dueDay(dueAt))}
            onPress={() => onEdit({ dueAt: day && onDay(dueAt, day) })}
          />
        ))}
      </Chips>
      {picking && (
        <DueSheet
          title={t('capture.due')}
          initial={dueAt ?? today}
          onPick={(due) => onEdit({ dueAt: due })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
