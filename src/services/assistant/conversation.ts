import type { Instant } from '@/domain/time/days';
import { addPendingCapture } from '../capture/pendingCaptures';
import { previewCapture, type Preview } from '../capture/preview';
import type { Core, CoreState } from '../core/types';
import { understand, type Meaning } from './understand';

/** What the user said to the assistant, and what it was taken for. */
export interface Said {
  id: string;
  text: string;
  writtenAt: Instant;
  meaning: Meaning;
}

/** A statement waits on Today until it is confirmed, so that leaving the screen loses nothing. */
export async function tellAssistant(core: Core, text: string): Promise<Said> {
  const [id, writtenAt] = [core.newId(), core.now()];
  const meaning = await core.read((db) => understand(db, core.state.getState(), text, writtenAt));
  if (meaning.kind === 'capture')
    await core.write('app', (writer) => addPendingCapture(writer, { id, text, source: 'assistant', at: writtenAt }));
  return { id, text, writtenAt, meaning };
}

export const previewSaid = (state: CoreState, { text, writtenAt }: Said): Preview =>
  previewCapture(state, { text, writtenAt, source: 'assistant' });
