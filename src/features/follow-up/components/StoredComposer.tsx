import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { useId, type ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Blank, Unread } from '@/components/feedback/Placeholders';
import { Screen } from '@/components/layout/Screen';
import { useStored } from '@/hooks/useStored';
import { core } from '@/services/core/live';
import { readDraftFacts } from '@/services/followUp/reading';
import { Composer } from './Composer';

interface Props {
  path: string;
  itemIds: readonly string[];
  /** What to say when none of the items is there. */
  blank: string;
}

export function StoredComposer({ path, itemIds, blank }: Props): ReactElement {
  const { t } = useWords();
  // Each visit reads afresh: a cached reading would hold the habit from before the last follow-up.
  const query = useStored(['follow-up', useId(), path], () => readDraftFacts(core, itemIds));
  const facts = query.data;
  const lead = facts?.chronicles[0]?.item;
  if (lead) return <Composer key={path} path={path} lead={lead} {...facts} />;
  return (
    <Screen kind="form" title={t('followUp.title')}>
      {facts && !lead ? <Blank glyph={MessageCircleOff} title={blank} /> : <Unread query={query} />}
    </Screen>
  );
}
