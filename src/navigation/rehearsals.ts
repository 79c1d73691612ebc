import { searchItems } from '@/domain/ledger/search';
import { draftMessage } from '@/i18n/wording/drafts';
import { previewCapture, readerFor } from '@/services/capture/preview';
import { core } from '@/services/core/live';
import { wordsIn } from '@/services/core/words';

// Each does a piece of work once and drops the result, so that its tables are built before a tap needs them.

export const rehearseNames = (): unknown => readerFor(core.state.getState(), core.now());

export const rehearseReading = (): unknown =>
  previewCapture(core.state.getState(), { text: 'Sam will send it tomorrow', writtenAt: core.now() });

export function rehearseSearch(): void {
  const { open, people } = core.state.getState();
  searchItems(open, people, 'Sam');
}

export function rehearseDraft(): void {
  const state = core.state.getState();
  const chronicles = state.open.slice(0, 1).map((item) => ({ item, moves: [], followUps: [] }));
  if (chronicles.length)
    draftMessage({ words: wordsIn(state), tone: 'friendly', reader: undefined }, chronicles, core.now());
}
