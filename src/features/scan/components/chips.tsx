import PenLine from 'lucide-react-native/icons/pen-line';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useWords } from '@/components/core/Appearance';
import { Chip } from '@/components/core/Chip';
import type { Stroke } from '@/domain/notes/strokes';
import { usePro } from '@/features/pro';
import { HandwriteSheet } from './HandwriteSheet';
import { ScanSheet } from './ScanSheet';

interface Props {
  /** Called once, with what was read. */
  onText: (text: string) => void;
}

function useProSheet(): { isOpen: boolean; open(): void; close(): void } {
  const { requirePro } = usePro();
  const [isOpen, setOpen] = useState(false);
  return {
    isOpen,
    open() {
      Keyboard.dismiss();
      setOpen(requirePro());
    },
    close: () => setOpen(false),
  };
}

export function HandwriteChip({ onText }: Props): ReactElement {
  const { isOpen, open, close } = useProSheet();
  // Kept here, so that closing the sheet by mistake loses nothing.
  const [strokes, setStrokes] = useState<readonly Stroke[]>([]);
  function finish(text: string): void {
    close();
    setStrokes([]);
    onText(text);
  }
  return (
    <>
      <Chip label={useWords().t('scan.handwrite')} glyph={PenLine} onPress={open} />
      {isOpen && <HandwriteSheet strokes={strokes} onStrokes={setStrokes} onText={finish} onClose={close} />}
    </>
  );
}

export function ScanChip({ onText }: Props): ReactElement {
  const { isOpen, open, close } = useProSheet();
  function finish(text: string): void {
    close();
    onText(text);
  }
  return (
    <>
      <Chip label={useWords().t('scan.scan')} glyph={ScanText} onPress={open} />
      {isOpen && <ScanSheet onText={finish} onClose={close} />}
    </>
  );
}
