import type { Notice } from '@/components/feedback/notices';
import type { Day } from '@/domain/time/days';
import { attempt } from '@/hooks/useAttempt';
import { newsText } from '@/i18n/wording/capture';
import type { Words } from '@/i18n/words';
import { openLink } from '@/services/links';
import type { Saved } from './hooks/useCaptureForm';

/** The screen underneath may not list a new promise, so this says where it went. Anything more can be undone. */
export function savedNotice(words: Words, { rows, undo, addsAnother }: Saved, today: Day): Notice {
  const { t } = words;
  const [only] = rows.length === 1 ? rows : [];
  const undoing = undo ? { label: t('common.undo'), onPress: () => void attempt(undo) } : undefined;
  if (!only) return { message: t('capture.saved', { count: rows.length }), action: undoing };
  if (only.news && only.isNews) return { message: newsText(words, only.news, today, 'done'), action: undoing };
  const { direction } = only.draft;
  const showing = { label: t('capture.show'), onPress: () => openLink(`ledger?direction=${direction}`) };
  return { message: t(`capture.added.${direction}`), action: addsAnother ? undoing : showing };
}
