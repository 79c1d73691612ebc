import Flag from 'lucide-react-native/icons/flag';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useWords } from '@/components/core/Appearance';
import { Chip, Chips } from '@/components/core/Chip';
import { directionOptions } from '@/components/forms/directionOptions';
import { RowGroup } from '@/components/lists/RowGroup';
import { Segmented } from '@/components/forms/Segmented';
import { Text } from '@/components/core/Text';
import type { Due } from '@/domain/time/due';
import { faultIn, type ItemDraft } from '@/domain/ledger/itemDraft';
import { URGENCIES, type Item } from '@/domain/records/types';
import { repeatFor } from '@/domain/repeats/choices';
import { useCore } from '@/hooks/useCore';
import { DraftInput, DraftLine } from './DraftLine';
import { DueLine } from './DueLine';
import { PersonLine } from './PersonLine';
import { QuickDays } from './QuickDays';
import { ReminderLine } from './ReminderLine';
import { RepeatLine } from './repeat/RepeatLine';

interface Props {
  draft: ItemDraft;
  onEdit: (edits: Partial<ItemDraft>) => void;
  /** The item being edited, whose title is on a card of its own. */
  stored?: Item;
  directionGuessed?: boolean;
  /** What Capture has to say of the person and the date that it read. */
  underPerson?: ReactNode;
  underDue?: ReactNode;
}

/** The fields that Capture, Welcome and Item Detail all edit. */
export function DraftFields(props: Props): ReactElement {
  const { draft, stored, directionGuessed, underPerson, underDue } = props;
  // These two never change, so a keystroke redraws only the fields that it changed.
  const onEdit = useLatestCallback(props.onEdit);
  const words = useWords();
  const { t } = words;
  const week = useCore((state) => state.settings);
  const { title, person, direction, dueAt, repeat, remindAt, urgency: chosenUrgency } = draft;
  const isOpen = !stored || stored.status === 'open';
  const setDue = useLatestCallback((due: Due | null): void => {
    const repeatFollows = repeat && isOpen && (!due || !stored?.turn);
    onEdit(repeatFollows ? { dueAt: due, repeat: repeatFor({ repeat, dueAt: due }, week) } : { dueAt: due });
  });
  return (
    <>
      <Segmented
        label={t('capture.ledger')}
        value={direction}
        onChange={(chosen) => onEdit({ direction: chosen })}
        options={directionOptions(words)}
      />
      {directionGuessed && (
        <Text variant="caption" tone="muted" centered>
          {t('capture.guessed')}
        </Text>
      )}
      <RowGroup>
        {!stored && (
          <DraftLine glyph={Type} name={t('capture.title')} faulty={faultIn({ title }) === 'titleTooLong'}>
            <DraftInput
              label={t('capture.title')}
              placeholder={t('capture.titleHint')}
              multiline
              blurOnSubmit
              value={title}
              onChangeText={(typed) => onEdit({ title: typed })}
            />
          </DraftLine>
        )}
        <PersonLine person={person} direction={direction} onChange={(chosen) => onEdit({ person: chosen })}>
          {underPerson}
        </PersonLine>
        <View>
          <DueLine
            dueAt={dueAt}
            warnsOfPast={dueAt !== stored?.dueAt}
            saidInHijri={draft.saidInHijri}
            onChange={setDue}
          />
          {underDue}
          {isOpen && <QuickDays dueAt={dueAt} onChange={setDue} />}
        </View>
        {isOpen && <RepeatLine timing={{ repeat, dueAt }} stored={stored} onEdit={onEdit} />}
        {isOpen && <ReminderLine remindAt={remindAt} onChange={(chosen) => onEdit({ remindAt: chosen })} />}
        <DraftLine glyph={Flag} name={t('capture.urgency')}>
          <Chips>
            {URGENCIES.map((urgency) => (
              <Chip
                key={urgency}
                label={t(`item.urgency.${urgency}`)}
                hue={urgency === 'high' ? 'late' : 'accent'}
                selected={urgency === chosenUrgency}
                onPress={() => onEdit({ urgency })}
              />
            ))}
          </Chips>
        </DraftLine>
      </RowGroup>
    </>
  );
}
