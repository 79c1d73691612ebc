import CircleCheck from 'lucide-react-native/icons/circle-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '@/components/Appearance';
import { Banner } from '@/components/Banner';
import { Card, RowGroup } from '@/components/Card';
import { Chip, Chips } from '@/components/Chip';
import { DiscardGuard } from '@/components/DiscardGuard';
import { BareInput } from '@/components/Field';
import { Segmented } from '@/components/Segmented';
import { DRAFT_TONES } from '@/domain/followUps';
import { LIMITS } from '@/domain/limits';
import { LANGUAGES, type Item } from '@/domain/records';
import { RewriteButton } from '@/features/ai';
import { ContactRow } from '@/features/people';
import { useCore } from '@/hooks/useCore';
import { useDraft } from '../hooks/useDraft';
import { SendButtons } from './SendButtons';

export function Composer({ item }: { item: Item }): ReactElement {
  const { t } = useWords();
  const person = useCore(({ people }) => people.get(item.personId ?? ''));
  const draft = useDraft(item, person?.name);
  const { tone, language, message } = draft;
  return (
    <>
      {item.status !== 'open' && <Banner glyph={CircleCheck} message={t('followUp.closed')} />}
      {person && (
        <RowGroup>
          <ContactRow person={person} />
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
      <SendButtons message={message} person={person} onSent={draft.markSent} />
      <DiscardGuard unsaved={draft.unsent} />
    </>
  );
}

const styles = StyleSheet.create({ message: { minHeight: 216, textAlignVertical: 'top' } });
