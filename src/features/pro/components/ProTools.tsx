import ChartColumn from 'lucide-react-native/icons/chart-column';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plug from 'lucide-react-native/icons/plug';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { IconTile } from '@/components/core/IconTile';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';

const TOOLS = [
  ['notes', NotebookPen, 'accent'],
  ['scan', ScanText, 'iOwe'],
  ['review', ChartColumn, 'owedToMe'],
  ['assistant', MessageCircle, 'warning'],
  ['integrations', Plug, 'accent'],
] as const;

export function ProTools(): ReactElement {
  const { t } = useWords();
  return (
    <RowGroup>
      {TOOLS.map(([tool, glyph, hue]) => (
        <Row
          key={tool}
          leading={<IconTile glyph={glyph} hue={hue} />}
          title={t(`pro.tools.${tool}`)}
          hint={t(`pro.tools.${tool}Hint`)}
        />
      ))}
    </RowGroup>
  );
}
