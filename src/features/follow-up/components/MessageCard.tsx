import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '@/components/core/Appearance';
import { Card } from '@/components/core/Card';
import { Chip, Chips } from '@/components/core/Chip';
import { BareInput } from '@/components/forms/Field';
import { LIMITS } from '@/domain/records/limits';
import { RewriteButton } from '@/features/ai';
import type { Draft } from '../hooks/useDraft';

export function MessageCard({ draft }: { draft: Draft }): ReactElement {
  const { t } = useWords();
  const { tone, language, itemIds, message, edited, otherEdits } = draft;
  return (
    <Card>
      <BareInput
        multiline
        label={t('followUp.message')}
        placeholder={itemIds.length ? undefined : t('followUp.tickOne')}
        value={message.body}
        maxLength={LIMITS.capturedTextLength}
        onChangeText={draft.edit}
        style={[styles.message, { textAlign: language === 'ar' ? 'right' : 'left' }]}
      />
      <RewriteButton
        text={message.body}
        tone={tone}
        language={language}
        version={{ tone, language, itemIds }}
        replace={draft.replace}
      />
      {(edited || otherEdits.length > 0) && (
        <Chips>
          {edited && <Chip label={t('followUp.restore')} glyph={RotateCcw} onPress={() => draft.edit(null)} />}
          {otherEdits.map((other, index) => (
            <Chip
              key={index}
              label={t('followUp.unsentEdit', {
                tone: t(`followUp.tones.${other.tone}`),
                language: t(`followUp.languages.${other.language}`),
              })}
              glyph={Pencil}
              hue="warning"
              onPress={() => draft.choose(other)}
            />
          ))}
        </Chips>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ message: { minHeight: 96, textAlignVertical: 'top' } });
