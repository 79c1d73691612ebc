import { useNavigation } from '@react-navigation/native';
import { useEffect, useLayoutEffect, type ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Chips } from '@/components/core/Chip';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { showNotice } from '@/components/feedback/notices';
import { Unread } from '@/components/feedback/Placeholders';
import { useParams } from '@/components/layout/useParams';
import { Screen } from '@/components/layout/Screen';
import { SOURCES } from '@/domain/records/types';
import { DraftFields } from '@/features/item';
import { NextNudge } from '@/features/nudges';
import { DictateChip } from '../components/DictateChip';
import { HandwriteChip, ScanChip } from '@/features/scan';
import { useStored } from '@/hooks/useStored';
import { core } from '@/services/core/live';
import { openLink } from '@/services/links';
import { readPendingCapture } from '@/services/capture/pendingCaptures';
import { SaveButton } from '../components/SaveButton';
import { SentenceCard } from '../components/SentenceCard';
import { useCaptureForm, type CaptureStart } from '../hooks/useCaptureForm';

function CaptureView(start: CaptureStart): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  const form = useCaptureForm(start);
  const { text, setText, fields, saved } = form;
  const afterText = (added: string): string => `${text} ${added}`.trim();

  useLayoutEffect(() => {
    if (saved) navigation.goBack();
  }, [saved, navigation]);

  // The screen underneath may not list the new promise, so this says where it went.
  const { direction } = fields.draft;
  useEffect(() => {
    const action = { label: t('capture.show'), onPress: () => openLink(`ledger?direction=${direction}`) };
    if (saved) showNotice({ message: t(`capture.added.${direction}`), action });
  }, [saved, direction, t]);

  return (
    <Screen kind="form" title={t('item.add')} footer={<SaveButton form={form} />}>
      <SentenceCard form={form} placeholder={t('capture.example.i_owe')} autoFocus>
        <Chips>
          <DictateChip onText={(heard) => setText(afterText(heard), 'voice')} />
          <HandwriteChip onText={(read) => setText(afterText(read), 'handwriting')} />
          <ScanChip onText={(read) => setText(afterText(read), 'scan')} />
        </Chips>
      </SentenceCard>
      <DraftFields {...fields} />
      <NextNudge dueAt={fields.draft.dueAt} remindAt={fields.draft.remindAt} />
      <DiscardGuard unsaved={form.unsaved} />
    </Screen>
  );
}

function PendingCaptureView({ id }: { id: string }): ReactElement {
  const query = useStored(['pendingCapture', id], () => core.read((db) => readPendingCapture(db, id)));
  const { data } = query;
  if (data === undefined) return <Unread query={query} />;
  return <CaptureView text={data?.text} source={data?.source} pendingId={id} />;
}

export function CaptureScreen(): ReactElement {
  const { text, source, pendingId } = useParams<'Capture'>() ?? {};
  if (pendingId) return <PendingCaptureView key={pendingId} id={pendingId} />;
  // A link can carry any source.
  return <CaptureView key={text} text={text} source={SOURCES.find((known) => known === source)} />;
}
