import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '@/components/core/Appearance';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { Sheet } from '@/components/layout/Sheet';
import { Text } from '@/components/core/Text';
import type { Prompt } from '@/domain/ai/prompts';
import { space } from '@/theme/metrics';
import type { AiRequest } from '../hooks/useAiRequest';

interface Props {
  label: string;
  request: AiRequest;
  prompt: () => Prompt;
  disabled?: boolean;
}

/** A button that asks the AI, with its consent sheet and whatever went wrong. */
export function AiButton({ label, request, prompt, disabled }: Props): ReactElement {
  const { t, quote } = useWords();
  const navigation = useNavigation();
  const { busy, failure, proposal, send, decline } = request;
  const settings = { label: t('ai.openSettings'), onPress: () => navigation.navigate('Ai') };

  return (
    <View style={styles.stack}>
      <Button
        look="soft"
        glyph={Sparkles}
        label={label}
        busy={busy}
        disabled={disabled}
        onPress={() => send(prompt())}
      />
      {failure && (
        <Banner
          glyph={TriangleAlert}
          message={t(`ai.failure.${failure}`)}
          actions={failure === 'unavailable' || failure === 'declined' ? [] : [settings]}
        />
      )}
      {proposal && (
        <Sheet
          title={t('ai.consent.title')}
          onClose={decline}
          footer={<Button label={t('ai.consent.send')} onPress={() => send(proposal.prompt, proposal.host)} />}
        >
          <Text tone="muted">{t(`ai.consent.${proposal.prompt.purpose}`, { host: quote(proposal.host) })}</Text>
          <Card>
            <Text typed variant="caption" tone="muted">
              {proposal.prompt.instructions}
            </Text>
            <Text typed>{proposal.prompt.text}</Text>
          </Card>
          <Button look="plain" label={t('common.cancel')} onPress={decline} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.sm } });
