import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Button } from '@/components/core/Button';
import { Sheet } from '@/components/layout/Sheet';
import type { Scope } from '@/domain/repeats/types';

interface Props {
  action: 'edit' | 'remove';
  onChoose: (scope: Scope) => void;
  onClose: () => void;
}

export function ScopeSheet({ action, onChoose, onClose }: Props): ReactElement {
  const { t } = useWords();
  return (
    <Sheet title={t(`repeat.scope.${action}`)} onClose={onClose}>
      {(['one', 'rest'] as const).map((scope) => (
        <Button
          key={scope}
          label={t(`repeat.scope.${scope}`)}
          look="soft"
          hue={action === 'remove' ? 'late' : 'accent'}
          onPress={() => {
            onClose();
            onChoose(scope);
          }}
        />
      ))}
    </Sheet>
  );
}
