import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { useWords } from '@/components/Appearance';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { useDeviceSettings } from '@/hooks/useSettings';

const LONGEST_NAME = 40;

export function DeviceNameRow(): ReactElement {
  const { t, quote } = useWords();
  const [{ name }, changeDevice] = useDeviceSettings();
  const [typed, setTyped] = useState<string | null>(null);
  const title = t('nudges.settings.deviceName');
  const save = async (): Promise<void> => {
    if (await changeDevice({ name: (typed ?? '').trim() })) setTyped(null);
  };

  return (
    <>
      <Row
        glyph={Smartphone}
        title={title}
        value={name ? quote(name) : t('nudges.settings.unnamed')}
        onPress={() => setTyped(name)}
      />
      {typed !== null && (
        <Sheet title={title} onClose={() => setTyped(null)} footer={<Button label={t('common.save')} onPress={save} />}>
          <Field
            label={title}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={save}
            maxLength={LONGEST_NAME}
            autoFocus
          />
        </Sheet>
      )}
    </>
  );
}
