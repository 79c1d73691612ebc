import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '@/components/core/Appearance';
import { Card } from '@/components/core/Card';
import { Chip, Chips } from '@/components/core/Chip';
import { Text } from '@/components/core/Text';
import { attempt } from '@/hooks/useAttempt';
import { forgetOwnName, rememberOwnName } from '@/services/capture/ownNames';
import type { Preview } from '@/services/capture/preview';
import { core } from '@/services/core/live';
import { Prompt } from './Prompt';

const MOST_SPEAKERS = 12;

/** Asks once which speaker in a chat is the user. After that it only says so, with a way to take it back. */
export function WhichIsYou({ speakers }: Pick<Preview, 'speakers'>): ReactElement | null {
  const { t, quote } = useWords();
  const user = speakers.find(({ isUser }) => isUser);
  if (user) {
    return (
      <Prompt>
        <Text variant="caption" tone="muted">
          {t('capture.you.are', { name: quote(user.name) })}
        </Text>
        <Chip label={t('capture.you.not')} onPress={() => void attempt(() => forgetOwnName(core, user.name))} />
      </Prompt>
    );
  }
  if (!speakers.length) return null;
  return (
    <Card style={styles.card}>
      <Text role="heading" aria-level={2} variant="strong">
        {t('capture.you.which')}
      </Text>
      <Text variant="caption" tone="muted">
        {t('capture.you.hint')}
      </Text>
      <Chips>
        {speakers.slice(0, MOST_SPEAKERS).map(({ name }) => (
          <Chip
            key={name}
            label={quote(name)}
            spokenLabel={t('capture.you.am', { name: quote(name) })}
            hue="accent"
            onPress={() => void attempt(() => rememberOwnName(core, name))}
          />
        ))}
      </Chips>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0 } });
