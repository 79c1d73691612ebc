import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ReadFailure, Waiting } from '@/components/Placeholders';
import { Screen } from '@/components/Screen';

/** Stands for a Pro screen until it is known whether it holds anything. */
export const Unread = ({ title, query }: { title: string; query: UseQueryResult }): ReactElement => (
  <Screen title={title}>{query.isError ? <ReadFailure onRetry={() => void query.refetch()} /> : <Waiting />}</Screen>
);
