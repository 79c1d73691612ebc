import type { ReactElement, ReactNode } from 'react';
import { usePro } from '../hooks/usePro';
import { UnlockScreen } from '../screens/UnlockScreen';
import { ProLock } from './ProLock';

interface Props {
  title: string;
  /** What the user set up with Pro stays readable without it. */
  holdsData?: boolean;
  children: ReactNode;
}

/** Wraps a whole Pro-only screen. Without Pro, the offer stands in its place, under the same title. */
export function ProGate({ title, holdsData, children }: Props): ReactElement {
  return usePro().unlocked || holdsData ? (
    <ProLock title={title}>{children}</ProLock>
  ) : (
    <UnlockScreen inPlaceOf={title} />
  );
}
