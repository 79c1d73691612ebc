import type { ReactElement } from 'react';
import { useParams } from '@/components/layout/useParams';
import { useCore } from '@/hooks/useCore';
import { Composer } from '../components/Composer';

export function FollowUpPersonScreen(): ReactElement | null {
  const { id } = useParams<'FollowUpPerson'>();
  const item = useCore(({ open }) => open.find(({ personId }) => personId === id));
  return item ? <Composer item={item} /> : null;
}
