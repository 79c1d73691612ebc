import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useWords } from '@/components/Appearance';
import { Button } from '@/components/Button';
import { RowGroup, SectionTitle } from '@/components/Card';
import { Chip, Chips } from '@/components/Chip';
import { DiscardGuard } from '@/components/DiscardGuard';
import { Field, FieldError } from '@/components/Field';
import { RoundButton } from '@/components/RoundButton';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { dayOf } from '@/domain/days';
import { deadlineOf, dueDay, type Due } from '@/domain/due';
import { faultIn, type ItemDraft } from '@/domain/itemDraft';
import { snoozedDue } from '@/domain/moving';
import type { Item, Postponement } from '@/domain/records';
import { ItemNudges } from '@/features/nudges';
import { useAttempt } from '@/hooks/useAttempt';
import { useCore } from '@/hooks/useCore';
import { refreshStored } from '@/hooks/useStored';
import { fullDue, shortMoment } from '@/i18n/wording/dates';
import { core } from '@/services/core/live';
import { correctCompletion } from '@/services/items/changes';
import { editItem } from '@/services/items/saving';
import { useItemActions } from '../hooks/useItemActions';
import { DraftFields } from './DraftFields';
import { DueSheet } from './DueSheet';

export function ItemEditor({ item, postponements }: { item: Item; postponements: Postponement[] }): ReactElement {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const { today, people } = useCore((state) => state);
  const actions = useItemActions();
  const { busy, run } = useAttempt();
  const [edits, setEdits] = useState<Partial<ItemDraft>>({});
  const [sheet, setSheet] = useState<'postpone' | 'completed' | null>(null);
  const draft = { ...item, person: people.get(item.personId ?? '') ?? null, ...edits };
  const [ids, unsaved, isOpen, fault] = [
    [item.id],
    Object.keys(edits).length > 0,
    item.status === 'open',
    faultIn(edits),
  ];

  const edit = (changed: Partial<ItemDraft>): void => setEdits({ ...edits, ...changed });
  const save = async (): Promise<void> => {
    if (await run(() => editItem(core, item.id, edits).then(() => refreshStored()))) setEdits({});
  };
  const leaveAfter = async (change: Promise<boolean>): Promise<void> => {
    if (await change) navigation.goBack();
  };
  const correct = (due: Due): Promise<boolean> =>
    run(() => core.write('app', (writer) => correctCompletion(writer, item.id, Math.min(deadlineOf(due), writer.now))));
  const dueText = (due: Due | null): string => (due ? fullDue(words, due, today) : t('item.section.noDate'));

  const footer = unsaved ? (
    <>
      {fault && <FieldError>{t(`capture.fault.${fault}`)}</FieldError>}
      <Button label={t('common.save')} busy={busy} disabled={fault !== null} onPress={save} />
    </>
  ) : (
    <Button
      label={t(isOpen ? 'item.done' : 'item.reopen')}
      onPress={() => (isOpen ? leaveAfter(actions.finish(ids)) : actions.reopen(ids))}
    />
  );

  return (
    <Screen
      title={t('capture.details')}
      footer={footer}
      actions={
        <RoundButton
          label={t('common.delete')}
          glyph={Trash}
          disabled={unsaved}
          onPress={() => leaveAfter(actions.remove(ids))}
        />
      }
    >
      {isOpen && (
        <Chips>
          <Chip hue="accent" label={t('capture.postpone')} disabled={unsaved} onPress={() => setSheet('postpone')} />
          <Chip
            hue="accent"
            label={t('item.followUp')}
            disabled={unsaved}
            onPress={() => navigation.navigate('FollowUp', { id: item.id })}
          />
          <Chip
            hue="late"
            label={t('capture.cancel')}
            disabled={unsaved}
            onPress={() => leaveAfter(actions.cancel(ids))}
          />
        </Chips>
      )}
      {item.completedAt !== null && (
        <RowGroup>
          <Row
            title={t('capture.completed')}
            value={dueText(dayOf(item.completedAt))}
            onPress={() => setSheet('completed')}
          />
        </RowGroup>
      )}
      <DraftFields draft={draft} onEdit={edit} />
      <Field label={t('capture.note')} multiline value={draft.note} onChangeText={(note) => edit({ note })} />
      {isOpen && <ItemNudges itemId={item.id} />}
      {postponements.length > 0 && (
        <>
          <SectionTitle>{t('capture.postponements')}</SectionTitle>
          <RowGroup>
            {postponements.map(({ id, at, fromDueAt, toDueAt }) => (
              <Row
                key={id}
                title={shortMoment(words, at, today)}
                hint={t('capture.move', { from: dueText(fromDueAt), to: dueText(toDueAt) })}
              />
            ))}
          </RowGroup>
        </>
      )}
      {sheet === 'postpone' && (
        <DueSheet
          title={t('capture.postpone')}
          initial={snoozedDue(item.dueAt, today)}
          onPick={(due) => actions.moveTo(ids, due)}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'completed' && item.completedAt !== null && (
        <DueSheet
          title={t('capture.completed')}
          initial={dayOf(item.completedAt)}
          refuse={(due) => (dueDay(due) > today ? t('capture.completedAhead') : null)}
          onPick={correct}
          onClose={() => setSheet(null)}
        />
      )}
      <DiscardGuard unsaved={unsaved} />
    </Screen>
  );
}
