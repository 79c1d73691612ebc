import { Fragment, type ReactElement } from 'react';
import { useLargeText, useWords } from '@/components/core/Appearance';
import { Span, Text } from '@/components/core/Text';
import type { Direction } from '@/domain/records/types';
import { separator } from '@/i18n/wording/punctuation';
import type { Phrase } from '../hooks/useItemSummary';

// The typeface's own arrows cost a row no views. The selector keeps iOS from drawing them as emoji.
const ARROWS: Record<Direction, string> = { i_owe: '↗\uFE0E\u00A0', owed_to_me: '↙\uFE0E\u00A0' };

/** A line may break between phrases, but not inside "2 days late". */
const unbroken = (phrase: string): string => phrase.replaceAll(' ', '\u00A0');

/** Where a promise stands, after its ledger's arrow. Large text gives each phrase a line. */
export function SummaryLine({ direction, summary }: { direction: Direction; summary: Phrase[] }): ReactElement {
  const words = useWords();
  const stacked = useLargeText();
  return (
    <Text variant="caption" tone="muted">
      {summary.map(({ text, tone, strong, mark = '' }, index) => {
        const shown = index === 0 ? ARROWS[direction] + text : stacked ? mark + text : unbroken(mark + text);
        return (
          <Fragment key={index}>
            {index > 0 && (stacked ? '\n' : separator(words))}
            {tone === 'muted' ? (
              shown
            ) : (
              <Span tone={tone} strong={strong}>
                {shown}
              </Span>
            )}
          </Fragment>
        );
      })}
    </Text>
  );
}
