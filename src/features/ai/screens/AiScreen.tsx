import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { ProGate, UnreadScreen } from '@/features/pro';
import { useStored } from '@/hooks/useStored';
import { cloudAi } from '@/services/ai/live';
import { AiFormView } from '../components/AiFormView';
import { useAiForm } from '../hooks/useAiForm';

export function AiScreen(): ReactElement {
  const title = useWords().t('ai.title');
  const setup = useStored(['aiSetup'], cloudAi.readSetup);
  // Held outside the gate, so that the lock shutting while the user fetches a key loses nothing.
  const model = useAiForm(setup.data ?? null);
  if (setup.data === undefined) return <UnreadScreen title={title} query={setup} />;
  return (
    <ProGate title={title} holdsData={model.isSetUp}>
      <AiFormView model={model} />
    </ProGate>
  );
}
