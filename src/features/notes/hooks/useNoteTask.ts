import { useWords } from '@/components/core/Appearance';
import { showNotice } from '@/components/feedback/notices';
import { LIMITS, MEGABYTE } from '@/domain/records/limits';
import { NoteError, type NoteProblem } from '@/domain/notes/problems';
import { useAttempt } from '@/hooks/useAttempt';
import type { Words } from '@/i18n/words';
import { shareFile } from '@/platform/files/adapter';
import { core } from '@/services/core/live';

export const loadPdfs = (): Promise<typeof import('@/services/notes/pdfs')> => import('@/services/notes/pdfs');

export const problemText = ({ t }: Words, problem: NoteProblem): string =>
  t(`notes.problems.${problem}`, { depth: LIMITS.folderDepth, megabytes: LIMITS.pdfBytes / MEGABYTE });

interface NoteTask {
  busy: boolean;
  /** As `attempt`, but a refusal is told in its own words. */
  run(task: () => Promise<unknown>, failureMessage?: string): void;
  /** `first` runs before the note is read. */
  share(noteId: string, first?: () => Promise<void>): void;
}

export function useNoteTask(): NoteTask {
  const words = useWords();
  const { busy, run: attempt } = useAttempt();

  function explain(error: unknown): void {
    if (!(error instanceof NoteError)) throw error;
    showNotice({ message: problemText(words, error.problem), failure: true });
  }
  const run = async (task: () => Promise<unknown>, failureMessage?: string): Promise<void> => {
    showNotice(null);
    await attempt(() => task().catch(explain), failureMessage);
  };

  return {
    busy,
    run,
    share: (noteId, first) =>
      run(async () => {
        await first?.();
        const file = await (await loadPdfs()).exportNote(core, noteId);
        if (file) await shareFile(file.name, 'application/pdf', file.bytes);
      }, words.t('notes.exportFailed')),
  };
}
