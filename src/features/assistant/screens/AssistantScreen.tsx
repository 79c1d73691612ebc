import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { ProGate } from '@/features/pro';
import { AssistantView } from '../components/AssistantView';
import { useConversation } from '../hooks/useConversation';

export function AssistantScreen(): ReactElement {
  const conversation = useConversation();
  return (
    <ProGate title={useWords().t('assistant.title')}>
      <AssistantView {...conversation} />
    </ProGate>
  );
}
