import type { ReactElement, ReactNode } from 'react';
import { usePro } from '../hooks/usePro';
import { Unlock } from '../routes';
import { ProLock } from './ProLock';

/** Wraps a whole Pro-only screen. Without Pro, the offer stands in its place, under the same title. */
export function ProGate({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return usePro().unlocked ? <ProLock title={title}>{children}</ProLock> : <Unlock inPlaceOf={title} />;
}
