import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Banner } from '@/components/feedback/Banner';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { Segmented } from '@/components/forms/Segmented';
import { Screen } from '@/components/layout/Screen';
import { RowGroup } from '@/components/lists/RowGroup';
import { idsOf } from '@/domain/common/collections';
import { usualManner } from '@/domain/followUp/usualManner';
import { DRAFT_TONES, LANGUAGES, type Item } from '@/domain/records/types';
import { useCore } from '@/hooks/useCore';
import type { DraftFacts } from '@/services/followUp/reading';
import { useDraft } from '../hooks/useDraft';
import { MessageCard } from './MessageCard';
import { OtherPromisesRow } from './OtherPromisesRow';
import { PromiseTicks } from './PromiseTicks';
import { RecipientRow } from './RecipientRow';
import { SendButtons } from './SendButtons';

interface Props extends DraftFacts {
  /** The link that opens this screen again. */
  path: string;
  /** The first of the promises. */
  lead: Item;
}

export function Composer({ path, lead, chronicles, habit }: Props): ReactElement {
  const { t } = useWords();
  const person = useCore(({ people }) => people.get(lead.personId ?? ''));
  const items = chronicles.map(({ item }) => item);
  const theirs = items.filter(({ direction }) => direction === 'owed_to_me');
  const openWithThem = useCore((state) => state.open).filter(({ personId }) => personId === person?.id).length;
  const hasOthers = items.length === 1 && lead.status === 'open' && openWithThem > 1;
  // Fixed, so that the buttons stay in place after a send.
  const [firstHabit] = useState(habit);
  const { tone, language, channel } = usualManner(firstHabit, lead, person);
  const draft = useDraft(path, chronicles, person, { tone, language, itemIds: idsOf(theirs.length ? theirs : items) });
  return (
    <Screen
      kind="form"
      title={t('followUp.title')}
      footer={<SendButtons message={draft.message} person={person} usual={channel} onSent={draft.markSent} />}
    >
      {lead.status !== 'open' && <Banner glyph={CircleCheck} message={t(`followUp.closed.${lead.status}`)} />}
      {person && (
        <RowGroup>
          <RecipientRow person={person} />
          {hasOthers && <OtherPromisesRow personId={person.id} count={openWithThem - 1} />}
        </RowGroup>
      )}
      {items.length > 1 && (
        <PromiseTicks items={items} ticked={draft.itemIds} onChange={(itemIds) => draft.choose({ itemIds })} />
      )}
      <Segmented
        label={t('followUp.tone')}
        options={DRAFT_TONES.map((value) => ({ value, label: t(`followUp.tones.${value}`) }))}
        value={draft.tone}
        onChange={(value) => draft.choose({ tone: value })}
      />
      <Segmented
        label={t('followUp.language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`followUp.languages.${value}`) }))}
        value={draft.language}
        onChange={(value) => draft.choose({ language: value })}
      />
      <MessageCard draft={draft} />
      <DiscardGuard unsaved={draft.unsent} />
    </Screen>
  );
}
