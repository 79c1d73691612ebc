import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/core/Button';
import { Chip, Chips } from '@/components/core/Chip';
import { Screen } from '@/components/layout/Screen';
import { Segmented } from '@/components/forms/Segmented';
import { ConfirmSheet } from '@/components/layout/Sheet';
import { Text } from '@/components/core/Text';
import { AI_PROVIDERS, type AiFault } from '@/domain/ai/setup';
import { CodeField } from '@/components/forms/CodeField';
import type { AiFormModel } from '../hooks/useAiForm';

/** Some providers list hundreds. Typing narrows them. */
const MOST_MODELS_SHOWN = 24;

export function AiFormView({ model }: { model: AiFormModel }): ReactElement {
  const { t } = useWords();
  const [removing, setRemoving] = useState(false);
  const { form, fault, failure, models, change } = model;
  const errorFor = (...faults: AiFault[]): string | null =>
    fault && faults.includes(fault) ? t(`ai.fault.${fault}`) : null;

  return (
    <Screen title={t('ai.title')} footer={<Button label={t('common.save')} onPress={model.save} />}>
      <Text tone="muted">{t('ai.about')}</Text>
      <Segmented
        label={t('ai.provider')}
        options={AI_PROVIDERS.map((value) => ({ value, label: t(`ai.providers.${value}`) }))}
        value={form.provider}
        onChange={(provider) => change({ provider })}
      />
      {form.provider === 'compatible' && (
        <CodeField
          label={t('ai.baseUrl')}
          hint={t('ai.baseUrlHint')}
          placeholder="https://example.com/v1"
          inputMode="url"
          value={form.baseUrl}
          error={errorFor('baseUrl')}
          onChangeText={(baseUrl) => change({ baseUrl })}
        />
      )}
      <CodeField
        secureTextEntry
        label={t('ai.key')}
        hint={t(model.keyStored ? 'ai.keyStored' : 'ai.keyHint')}
        value={form.key}
        error={errorFor('key', 'keyMissing')}
        onChangeText={(key) => change({ key })}
      />
      <CodeField
        label={t('ai.model')}
        value={form.model}
        error={errorFor('model')}
        onChangeText={(name) => change({ model: name })}
      />
      {models.length > 0 && (
        <Chips>
          {models.slice(0, MOST_MODELS_SHOWN).map((name) => (
            <Chip key={name} label={name} selected={name === form.model} onPress={() => change({ model: name })} />
          ))}
        </Chips>
      )}
      {models.length > MOST_MODELS_SHOWN && (
        <Text variant="caption" tone="muted">
          {t('ai.moreModels')}
        </Text>
      )}
      <Button look="soft" label={t('ai.listModels')} busy={model.listing} onPress={model.listModels} />
      {failure && <Banner glyph={TriangleAlert} message={t(`ai.failure.${failure}`)} />}
      {model.isSetUp && <Button look="plain" hue="late" label={t('ai.remove')} onPress={() => setRemoving(true)} />}
      {removing && (
        <ConfirmSheet
          title={t('ai.remove')}
          message={t('ai.removeHint')}
          confirmLabel={t('common.delete')}
          onClose={() => setRemoving(false)}
          onConfirm={() => {
            setRemoving(false);
            model.remove();
          }}
        />
      )}
    </Screen>
  );
}
