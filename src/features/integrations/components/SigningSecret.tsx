import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { Text } from '@/components/core/Text';

export function SigningSecret({ secret }: { secret: string }): ReactElement {
  const { t } = useWords();
  const [copied, setCopied] = useState(false);
  return (
    <Card>
      <Text variant="strong">{t('integrations.webhooks.secret')}</Text>
      <Text typed selectable variant="caption">
        {secret}
      </Text>
      <Text variant="caption" tone="muted">
        {t('integrations.webhooks.secretHint')}
      </Text>
      <Button
        look="soft"
        glyph={copied ? Check : Copy}
        label={t(copied ? 'integrations.webhooks.copied' : 'integrations.webhooks.copySecret')}
        onPress={() => void setStringAsync(secret).then(setCopied)}
      />
    </Card>
  );
}
