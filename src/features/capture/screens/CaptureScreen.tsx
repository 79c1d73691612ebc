import { useNavigation } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { useLargeText, useWords } from '@/components/core/Appearance';
import { Chips } from '@/components/core/Chip';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { showNotice } from '@/components/feedback/notices';
import { Unread } from '@/components/feedback/Placeholders';
import { useParams } from '@/components/layout/useParams';
import { Screen } from '@/components/layout/Screen';
import { withAdded, withTranscript } from '@/domain/capture/messages/editing';
import { SOURCES } from '@/domain/records/types';
import { NextNudge } from '@/features/nudges';
import { HandwriteChip, ScanChip } from '@/features/scan';
import { useStored } from '@/hooks/useStored';
import { readPendingCapture, type PendingCapture } from '@/services/capture/pendingCaptures';
import { core } from '@/services/core/live';
import { wordsIn } from '@/services/core/words';
import { CapturePreview } from '../components/CapturePreview';
import { DictateChip } from '../components/DictateChip';
import { OtherSaveButton, SaveButtons } from '../components/SaveButtons';
import { SentenceCard } from '../components/SentenceCard';
import { useCaptureForm } from '../hooks/useCaptureForm';
import type { CaptureStart } from '../hooks/useCaptureText';
import { savedNotice } from '../savedNotice';

function CaptureView(start: CaptureStart): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  const largeText = useLargeText();
  const field = useRef<TextInput>(null);
  const form = useCaptureForm(start);
  const { saved, single } = form;
  const { setText } = form.actions;

  useLayoutEffect(() => {
    if (saved?.addsAnother) field.current?.focus();
    else if (saved) navigation.goBack();
  }, [saved, navigation]);

  useEffect(() => {
    const state = core.state.getState();
    if (saved) showNotice(savedNotice(wordsIn(state), saved, state.today));
  }, [saved]);

  return (
    <Screen kind="form" title={t('item.add')} footer={<SaveButtons form={form} hasOther />}>
      <SentenceCard ref={field} form={form} placeholder={t('capture.example.i_owe')} autoFocus={!start.pendingId}>
        <Chips>
          <DictateChip onText={(heard, before) => setText((text) => withTranscript(text, before, heard), 'voice')} />
          <HandwriteChip onText={(read) => setText((text) => withAdded(text, read), 'handwriting')} />
          <ScanChip onText={(read) => setText((text) => withAdded(text, read), 'scan')} />
        </Chips>
      </SentenceCard>
      <CapturePreview form={form} />
      {single && !single.isNews && <NextNudge dueAt={single.draft.dueAt} remindAt={single.draft.remindAt} />}
      {largeText && !single?.isNews && <OtherSaveButton form={form} />}
      <DiscardGuard unsaved={form.unsaved} />
    </Screen>
  );
}

/** Holds on to the text that it was opened with, which leaves the store as soon as it is saved. */
function WaitingView({ path, capture }: { path: string; capture: PendingCapture | null }): ReactElement {
  const [opened] = useState(capture);
  return (
    <CaptureView
      path={path}
      text={opened?.text}
      source={opened?.source}
      writtenAt={opened?.at}
      pendingId={opened?.id}
    />
  );
}

function PendingCaptureView({ path, id }: { path: string; id: string }): ReactElement {
  const query = useStored(['pendingCapture', id], () => core.read((db) => readPendingCapture(db, id)));
  return query.data === undefined ? <Unread query={query} /> : <WaitingView path={path} capture={query.data} />;
}

export function CaptureScreen(): ReactElement {
  const params = useParams<'Capture'>() ?? {};
  const { text, source, pendingId, personId } = params;
  const query = Object.entries(params).map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  const path = ['capture', query.join('&')].filter(Boolean).join('?');
  if (pendingId) return <PendingCaptureView key={path} path={path} id={pendingId} />;
  // A link can carry any source.
  return (
    <CaptureView
      key={path}
      path={path}
      text={text}
      source={SOURCES.find((known) => known === source)}
      personId={personId}
    />
  );
}
