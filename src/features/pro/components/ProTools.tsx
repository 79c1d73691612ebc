import ChartColumn from 'lucide-react-native/icons/chart-column';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plug from 'lucide-react-native/icons/plug';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';
import { useWords } from '@/components/Appearance';
import { RowGroup } from '@/components/Card';
import { Row } from '@/components/Row';

const TOOLS = [
  ['notes', NotebookPen],
  ['scan', ScanText],
  ['review', ChartColumn],
  ['assistant', MessageCircle],
  ['integrations', Plug],
] as const;

export function ProTools(): ReactElement {
  const { t } = useWords();
  return (
    <RowGroup>
      {TOOLS.map(([tool, glyph]) => (
        <Row key={tool} glyph={glyph} title={t(`pro.tools.${tool}`)} hint={t(`pro.tools.${tool}Hint`)} />
      ))}
    </RowGroup>
  );
}
