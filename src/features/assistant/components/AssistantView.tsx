import ArrowUp from 'lucide-react-native/icons/arrow-up';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useColors, useWords } from '@/components/core/Appearance';
import { Chip, Chips } from '@/components/core/Chip';
import { BareInput, FieldError } from '@/components/forms/Field';
import { Blank } from '@/components/feedback/Placeholders';
import { RoundButton } from '@/components/core/RoundButton';
import { Screen } from '@/components/layout/Screen';
import { LIMITS } from '@/domain/records/limits';
import { useCore } from '@/hooks/useCore';
import { radius, space, TOUCH } from '@/theme/metrics';
import type { Conversation } from '../hooks/useConversation';
import { Exchange } from './Exchange';

const EXAMPLES = ['today', 'late', 'owed'] as const;

export function AssistantView({ turns, draft, tooLong, setDraft, send }: Conversation): ReactElement {
  const { t, quote } = useWords();
  const colors = useColors();
  const scroller = useRef<ScrollView>(null);
  const scrolledTo = useRef('');
  const someone = useCore(
    ({ open, people }) => people.get(open.find(({ personId }) => personId)?.personId ?? '')?.name,
  );
  const examples = [
    ...EXAMPLES.map((example) => t(`assistant.examples.${example}`)),
    ...(someone ? [t('assistant.aboutPerson', { name: quote(someone) })] : []),
  ];

  /** Brings a new exchange's top into view, once. */
  function reveal(id: string, y: number): void {
    if (id !== turns.at(-1)?.id || id === scrolledTo.current) return;
    scrolledTo.current = id;
    requestAnimationFrame(() => scroller.current?.scrollTo({ y }));
  }

  const composer = (
    <>
      {tooLong && <FieldError>{t('assistant.tooLong', { limit: LIMITS.capturedTextLength })}</FieldError>}
      <View style={[styles.composer, { backgroundColor: colors.card }]}>
        <BareInput
          label={t('assistant.input')}
          placeholder={t('assistant.input')}
          value={draft}
          enterKeyHint="send"
          onChangeText={setDraft}
          onSubmitEditing={() => send()}
          style={styles.input}
        />
        <RoundButton label={t('assistant.send')} glyph={ArrowUp} selected={!!draft.trim()} onPress={() => send()} />
      </View>
    </>
  );

  return (
    <Screen title={t('assistant.title')} scrolls={false} footer={composer}>
      <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {turns.length === 0 && (
          <Blank glyph={MessageCircle} title={t('assistant.intro')} hint={t('assistant.introHint')} />
        )}
        {turns.map((turn) => (
          <View
            key={turn.id}
            style={styles.exchange}
            onLayout={({ nativeEvent }) => reveal(turn.id, nativeEvent.layout.y)}
          >
            <Exchange said={turn} />
          </View>
        ))}
        <Chips>
          {examples.map((example) => (
            <Chip key={example} label={example} hue="accent" onPress={() => send(example)} />
          ))}
        </Chips>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg, paddingHorizontal: space.lg, paddingBottom: space.sm },
  exchange: { gap: space.sm },
  composer: { flexDirection: 'row', alignItems: 'center', padding: space.xs, borderRadius: radius.headline },
  input: { flex: 1, minWidth: 0, minHeight: TOUCH, paddingHorizontal: space.md },
});
