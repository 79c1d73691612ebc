import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import type { Item } from '@/domain/records/types';
import type { Timing } from '@/domain/repeats/editing';
import { useRepeatSummary } from '../../hooks/useRepeatSummary';
import { DraftLine } from '../DraftLine';
import { RepeatSheet } from './RepeatSheet';

interface Props {
  timing: Timing;
  stored?: Item;
  onEdit: (edits: Partial<Timing>) => void;
}

export function RepeatLine({ timing, stored, onEdit }: Props): ReactElement {
  const { t } = useWords();
  const [choosing, setChoosing] = useState(false);
  const summary = useRepeatSummary(timing, stored);
  const name = t('repeat.name');
  const rule = summary?.rule ?? t('repeat.kind.never');
  const count = stored?.turn?.passedOver;
  const remarks = summary ? [summary.days, ...(count ? [t('repeat.passedOver', { count })] : [])] : [];
  return (
    <>
      <Touchable label={`${name}: ${[rule, ...remarks].join('. ')}`} onPress={() => setChoosing(true)}>
        <DraftLine glyph={Repeat} name={name}>
          <Text variant="strong" tone={summary ? 'text' : 'muted'}>
            {rule}
          </Text>
          {remarks.map((remark) => (
            <Text key={remark} variant="caption" tone="muted">
              {remark}
            </Text>
          ))}
        </DraftLine>
      </Touchable>
      {choosing && <RepeatSheet timing={timing} stored={stored} onPick={onEdit} onClose={() => setChoosing(false)} />}
    </>
  );
}
