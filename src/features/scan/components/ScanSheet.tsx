import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { Image, Linking, StyleSheet } from 'react-native';
import { useColors, useWords } from '@/components/core/Appearance';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/core/Button';
import { Sheet } from '@/components/layout/Sheet';
import { Text } from '@/components/core/Text';
import { textFromPicture } from '@/domain/scan/text';
import { pickPicture, type PictureSource } from '@/platform/pictures/pickPicture';
import { TextReader } from '@/platform/textRecognition/TextReader';
import { radius } from '@/theme/metrics';
import { useTextReading } from '../hooks/useTextReading';

interface Props {
  onText: (text: string) => void;
  onClose: () => void;
}

export function ScanSheet({ onText, onClose }: Props): ReactElement {
  const { t } = useWords();
  const { inset } = useColors();
  const [picture, setPicture] = useState<string | null>(null);
  const { reader, problem, read, fail, stop } = useTextReading(textFromPicture, onText);

  const pick = (source: PictureSource): void =>
    void pickPicture(source).then((picked) => {
      if (picked.outcome === 'denied') stop('cameraDenied');
      if (picked.outcome !== 'picked') return;
      setPicture(picked.base64);
      read(picked.base64);
    }, fail);

  const openSettings = { label: t('scan.openSettings'), onPress: () => void Linking.openSettings() };
  return (
    <Sheet title={t('scan.scan')} onClose={onClose}>
      {picture === null ? (
        <Text tone="muted">{t('scan.scanHint')}</Text>
      ) : (
        <Image
          accessibilityLabel={t('scan.picture')}
          source={{ uri: `data:image/jpeg;base64,${picture}` }}
          resizeMode="contain"
          style={[styles.picture, { backgroundColor: inset }]}
        />
      )}
      {problem && (
        <Banner
          glyph={TriangleAlert}
          message={t(`scan.pictureProblems.${problem}`)}
          actions={problem === 'cameraDenied' ? [openSettings] : []}
        />
      )}
      <Button
        label={t(reader ? 'scan.reading' : 'scan.choosePicture')}
        glyph={ImageIcon}
        busy={!!reader}
        onPress={() => pick('library')}
      />
      <Button
        label={t('scan.takePhoto')}
        glyph={Camera}
        look="soft"
        disabled={!!reader}
        onPress={() => pick('camera')}
      />
      {reader && <TextReader {...reader} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ picture: { height: 220, borderRadius: radius.list } });
