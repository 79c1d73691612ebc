import Trash from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useWords } from '@/components/core/Appearance';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/core/Button';
import { lazyView } from '@/components/layout/lazyView';
import { RoundButton } from '@/components/core/RoundButton';
import { Sheet } from '@/components/layout/Sheet';
import { Text } from '@/components/core/Text';
import { INK, PAGE_WIDTH, type Pen } from '@/domain/notes/page';
import { textFromLines } from '@/domain/scan/text';
import { applyChange, type Stroke } from '@/domain/notes/strokes';
import { loadCanvas } from '@/platform/canvas/load';
import { TextReader } from '@/platform/textRecognition/TextReader';
import { radius, space } from '@/theme/metrics';
import { useTextReading } from '../hooks/useTextReading';

const InkCanvas = lazyView(() => loadCanvas().then((m) => m.InkCanvas));

const PAD_HEIGHT = 3200;
const MARKER: Pen = { ...INK, width: 32 };

interface Props {
  strokes: readonly Stroke[];
  onStrokes: (strokes: readonly Stroke[]) => void;
  onText: (text: string) => void;
  onClose: () => void;
}

export function HandwriteSheet({ strokes, onStrokes, onText, onClose }: Props): ReactElement {
  const { t } = useWords();
  const { height } = useWindowDimensions();
  const { reader, problem, read, fail, stop } = useTextReading(textFromLines, onText);
  const isEmpty = strokes.length === 0;

  function change(next: readonly Stroke[]): void {
    stop(problem ?? undefined);
    onStrokes(next);
  }
  const readWriting = (): void =>
    void loadCanvas()
      .then(({ photographWriting }) => read(photographWriting(strokes)))
      .catch(fail);

  // The pad is in the footer because the sheet's body scrolls, and would take the pen's movements.
  const footer = (
    <>
      <View style={[styles.pad, { maxHeight: height * 0.45 }]}>
        <InkCanvas
          label={t('scan.pad', { count: strokes.length })}
          pageHeight={PAD_HEIGHT}
          strokes={strokes}
          tool="pen"
          pen={MARKER}
          onChange={(made) => change(applyChange(strokes, made))}
        />
      </View>
      <View style={styles.tools}>
        <RoundButton
          label={t('common.undo')}
          glyph={Undo}
          directional
          disabled={isEmpty}
          onPress={() => change(strokes.slice(0, -1))}
        />
        <RoundButton label={t('scan.clear')} glyph={Trash} disabled={isEmpty} onPress={() => change([])} />
        <Button
          label={t(reader ? 'scan.reading' : 'scan.read')}
          busy={!!reader}
          disabled={isEmpty}
          onPress={readWriting}
          style={styles.read}
        />
      </View>
    </>
  );

  return (
    <Sheet title={t('scan.handwrite')} onClose={onClose} footer={footer}>
      {problem ? (
        <Banner glyph={TriangleAlert} message={t(problem === 'failed' ? 'scan.writingFailed' : 'scan.writingUnread')} />
      ) : (
        <Text variant="caption" tone="muted">
          {t('scan.handwriteHint')}
        </Text>
      )}
      {reader && <TextReader {...reader} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pad: { width: '100%', aspectRatio: PAGE_WIDTH / PAD_HEIGHT, borderRadius: radius.list, overflow: 'hidden' },
  tools: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  read: { flex: 1 },
});
