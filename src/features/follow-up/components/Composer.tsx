import CircleCheck from 'lucide-react-native/icons/circle-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '@/components/core/Appearance';
import { Banner } from '@/components/feedback/Banner';
import { Card } from '@/components/core/Card';
import { Chip, Chips } from '@/components/core/Chip';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { BareInput } from '@/components/forms/Field';
import { RowGroup } from '@/components/lists/RowGroup';
import { Screen } from '@/components/layout/Screen';
import { Segmented } from '@/components/forms/Segmented';
import { LIMITS } from '@/domain/records/limits';
import { DRAFT_TONES, LANGUAGES, type Item } from '@/domain/records/types';
import { RewriteButton } from '@/features/ai';
import { useCore } from '@/hooks/useCore';
import { useDraft } from '../hooks/useDraft';
import { RecipientRow } from './RecipientRow';
import { SendButtons } from './SendButtons';

export function Composer({ item }: { item: Item }): ReactElement {
  const { t } = useWords();
  const person = useCore(({ people }) => people.get(item.personId ?? ''));
  const draft = useDraft(item, person?.name);
  const { tone, language, message } = draft;
  return (
    <Screen
      kind="form"
      title={t('followUp.title')}
      footer={<SendButtons message={message} person={person} onSent={draft.markSent} />}
    >
      {item.status !== 'open' && <Banner glyph={CircleCheck} message={t('followUp.closed')} />}
      {person && (
        <RowGroup>
          <RecipientRow person={person} />
        </RowGroup>
      )}
      <Segmented
        label={t('followUp.tone')}
        options={DRAFT_TONES.map((value) => ({ value, label: t(`followUp.tones.${value}`) }))}
        value={tone}
        onChange={draft.setTone}
      />
      <Segmented
        label={t('followUp.language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`followUp.languages.${value}`) }))}
        value={language}
        onChange={draft.setLanguage}
      />
      <Card>
        <BareInput
          multiline
          label={t('followUp.message')}
          value={message.body}
          maxLength={LIMITS.capturedTextLength}
          onChangeText={draft.edit}
          style={[styles.message, { textAlign: language === 'ar' ? 'right' : 'left' }]}
        />
        <RewriteButton text={message.body} tone={tone} language={language} onRewritten={draft.edit} />
        {draft.edited && (
          <Chips>
            <Chip label={t('followUp.restore')} glyph={RotateCcw} onPress={() => draft.edit(null)} />
          </Chips>
        )}
      </Card>
      <DiscardGuard unsaved={draft.unsent} />
    </Screen>
  );
}

const styles = StyleSheet.create({ message: { minHeight: 96, textAlignVertical: 'top' } });
