import type { Writer } from '@/data/records/writer';
import { shareTypedText } from '@/domain/capture/messages/typedTexts';
import type { News } from '@/domain/capture/news';
import type { Instant } from '@/domain/time/days';
import type { Core, Undo } from '../core/types';
import { writeUndoably } from '../core/undo';
import { finishItems, moveItems } from '../items/changes';
import { addItems } from '../items/saving';
import { readPendingCapture, removePendingCapture, restorePendingCapture } from './pendingCaptures';
import type { Preview } from './preview';

export interface Confirmed {
  /** The promises that were added, moved or finished, in the order of the text. */
  ids: string[];
  undo: Undo | null;
}

/** The promise keeps the words that changed it. */
async function applyNews(writer: Writer, news: News, words: string, writtenAt: Instant): Promise<void> {
  const { id, createdAt } = news.item;
  const noted = await writer.update('item', [id], ({ status, typedText }) =>
    status === 'open' ? { typedText: `${typedText}\n${words}`.trim() } : null,
  );
  if (!noted.length) throw new Error('The promise is no longer open.');
  if (news.kind === 'move') await moveItems(writer, [id], { to: () => news.dueAt });
  else await finishItems(writer, [id], writtenAt >= createdAt ? Math.min(writtenAt, writer.now) : writer.now);
}

/** Does what the preview's main button does, in one transaction. The waiting text that it came from goes with it. */
export async function confirmCapture(core: Core, { rows, source }: Preview, pendingId?: string): Promise<Confirmed> {
  const texts = shareTypedText(
    rows.map(({ row, ticked, draft }) => ({ typed: row.typed, isSaved: ticked, title: draft.title })),
  );
  const saved = rows.filter(({ ticked }) => ticked).map((row, at) => ({ ...row, typedText: texts[at] ?? '' }));
  if (!saved.length) return { ids: [], undo: null };
  const pending = pendingId ? await core.read((db) => readPendingCapture(db, pendingId)) : null;
  let added: string[] = [];
  const undo = await writeUndoably(core, async (writer) => {
    if (pending) await removePendingCapture(writer, pending.id);
    added = await addItems(
      core,
      writer,
      saved.filter(({ isNews }) => !isNews),
      source,
    );
    for (const { news, isNews, typedText, row } of saved)
      if (news && isNews) await applyNews(writer, news, typedText, row.writtenAt);
  });
  return {
    ids: saved.flatMap(({ news, isNews }) => (news && isNews ? news.item.id : (added.shift() ?? []))),
    undo: undo && (() => undo().then(() => (pending ? restorePendingCapture(core, pending) : undefined))),
  };
}
