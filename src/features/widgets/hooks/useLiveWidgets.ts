import { pathOfLink } from '@/domain/web/appLinks';
import { UNDO_MILLISECONDS } from '@/domain/widgets/buildSnapshot';
import { useStored } from '@/hooks/useStored';
import { openLink } from '@/services/links';
import type { WidgetContent } from '@/services/widgets/drawnWidgets';
import { drawnWidgets } from '@/services/widgets/live';

export interface LiveWidgets {
  content?: WidgetContent;
  refresh(): void;
  onClick(action: string, data: Record<string, string>): void;
}

/** What widgets show of the user's own promises, for drawing inside the app. Their buttons work. */
export function useLiveWidgets(): LiveWidgets {
  const { data: content, refetch } = useStored(['widgets'], drawnWidgets.content);
  const refresh = (): void => void refetch();
  return {
    content,
    refresh,
    onClick(action, { itemId = '', uri = '' }) {
      if (action !== 'done' && action !== 'undo') return openLink(pathOfLink(uri));
      void drawnWidgets.press(action, itemId).then(() => {
        refresh();
        setTimeout(refresh, UNDO_MILLISECONDS);
      });
    },
  };
}
