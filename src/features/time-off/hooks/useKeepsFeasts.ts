import { useWords } from '@/components/core/Appearance';
import { keepsFeasts } from '@/domain/time/feastOffer';
import { useCore } from '@/hooks/useCore';

export function useKeepsFeasts(): boolean {
  const { language } = useWords();
  return useCore(({ locale }) => keepsFeasts(language, locale));
}
