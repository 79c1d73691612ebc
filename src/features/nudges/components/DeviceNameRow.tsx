import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { FieldSheet } from '@/components/forms/FieldSheet';
import { Row } from '@/components/lists/Row';
import { useDeviceSettings } from '@/hooks/useSettings';

const LONGEST_NAME = 40;

export function DeviceNameRow(): ReactElement {
  const { t, quote } = useWords();
  const [{ name }, changeDevice] = useDeviceSettings();
  const [asking, setAsking] = useState(false);
  const title = t('nudges.settings.deviceName');

  return (
    <>
      <Row
        glyph={Smartphone}
        title={title}
        value={name ? quote(name) : t('nudges.settings.unnamed')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <FieldSheet
          title={title}
          label={title}
          initial={name}
          maxLength={LONGEST_NAME}
          onSubmit={(typed) => changeDevice({ name: typed.trim() })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
