import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { DIRECTIONS } from '@/domain/records/types';
import { DIRECTION_HUE } from '@/theme/colors';

const ARROWS = { i_owe: ArrowUpRight, owed_to_me: ArrowDownLeft };

/** Shows the two ledgers by a sentence for each, which a tap tries out. */
export function Examples({ onPick }: { onPick: (sentence: string) => void }): ReactElement {
  const { t } = useWords();
  return (
    <>
      <SectionTitle>{t('capture.tryOne')}</SectionTitle>
      <RowGroup>
        {DIRECTIONS.map((direction) => (
          <Row
            key={direction}
            glyph={ARROWS[direction]}
            tone={DIRECTION_HUE[direction]}
            title={t(`item.direction.${direction}`)}
            hint={t(`capture.example.${direction}`)}
            onPress={() => onPick(t(`capture.example.${direction}`))}
          />
        ))}
      </RowGroup>
    </>
  );
}
