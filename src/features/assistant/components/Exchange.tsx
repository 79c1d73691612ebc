import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/components/core/Appearance';
import { Text } from '@/components/core/Text';
import type { Said } from '@/services/assistant/conversation';
import { radius, space } from '@/theme/metrics';
import { AnswerCard } from './AnswerCard';
import { SaveCard } from './SaveCard';

/** What the user said, and the reply. */
export function Exchange({ said }: { said: Said }): ReactElement {
  const colors = useColors();
  const { id, text, meaning } = said;
  return (
    <>
      <View style={[styles.said, { backgroundColor: colors.accent }]}>
        <Text typed tone="onHue" numberOfLines={8}>
          {text}
        </Text>
      </View>
      {meaning.kind === 'list' ? <AnswerCard id={id} first={meaning.answer} /> : <SaveCard said={said} />}
    </>
  );
}

const styles = StyleSheet.create({
  said: {
    maxWidth: '85%',
    alignSelf: 'flex-end',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.list,
  },
});
