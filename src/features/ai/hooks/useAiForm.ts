import { useState } from 'react';
import { useWords } from '@/components/core/Appearance';
import { showNotice } from '@/components/feedback/notices';
import { baseUrlOf, type AiFault, type AiForm, type AiSetup } from '@/domain/ai/setup';
import { usePro } from '@/features/pro';
import { attempt, useAttempt } from '@/hooks/useAttempt';
import { storedIsCurrent } from '@/hooks/useStored';
import type { AiFailure } from '@/services/ai/cloudAi';
import { cloudAi } from '@/services/ai/live';

export interface AiFormModel {
  form: AiForm;
  isSetUp: boolean;
  /** A key is stored for the address in the form. */
  keyStored: boolean;
  fault: AiFault | null;
  failure: AiFailure | null;
  /** The provider's models that fit what is typed. */
  models: string[];
  listing: boolean;
  change(changed: Partial<AiForm>): void;
  listModels(): void;
  save(): void;
  remove(): void;
}

const EMPTY: AiForm = { provider: 'openai', baseUrl: '', model: '', key: '' };

export function useAiForm(stored: AiSetup | null): AiFormModel {
  const { t } = useWords();
  const { requirePro } = usePro();
  const listing = useAttempt();
  const saved: AiForm = { ...EMPTY, ...stored, baseUrl: stored?.provider === 'compatible' ? stored.baseUrl : '' };
  const [typed, setTyped] = useState<AiForm | null>(null);
  const [fault, setFault] = useState<AiFault | null>(null);
  const [failure, setFailure] = useState<AiFailure | null>(null);
  const [listed, setListed] = useState<{ baseUrl: string | null; models: string[] }>({ baseUrl: null, models: [] });

  const form = typed ?? saved;
  const models = listed.baseUrl === baseUrlOf(form) ? listed.models : [];
  const sought = models.includes(form.model) ? '' : form.model.trim().toLowerCase();

  function show(next: AiForm | null): void {
    setTyped(next);
    setFault(null);
    setFailure(null);
  }

  async function finish(message: string): Promise<void> {
    await storedIsCurrent();
    show(null);
    showNotice({ message });
  }

  return {
    form,
    fault,
    failure,
    isSetUp: stored !== null,
    keyStored: stored?.baseUrl === baseUrlOf(form),
    models: models.filter((model) => model.toLowerCase().includes(sought)),
    listing: listing.busy,
    change({ provider = form.provider, ...changed }) {
      // A key typed for one provider must not be sent to the next.
      const other = provider === saved.provider ? saved : { ...EMPTY, provider };
      show(provider === form.provider ? { ...form, ...changed } : other);
    },
    listModels: () =>
      void listing.run(async () => {
        if (!requirePro()) return;
        show(form);
        const result = await cloudAi.listModels(form);
        if ('fault' in result) setFault(result.fault);
        else if ('failure' in result) setFailure(result.failure);
        else setListed({ baseUrl: baseUrlOf(form), models: result.models });
      }),
    save: () =>
      void attempt(async () => {
        if (!requirePro()) return;
        const found = await cloudAi.save(form);
        if (found) setFault(found);
        else await finish(t('ai.saved'));
      }),
    remove: () => void attempt(() => cloudAi.remove().then(() => finish(t('ai.removed')))),
  };
}
