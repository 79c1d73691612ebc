import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Unread } from '@/components/feedback/Placeholders';
import { Screen } from '@/components/layout/Screen';

/** Stands for a Pro screen until it is known whether it holds anything. */
export const UnreadScreen = ({ title, query }: { title: string; query: UseQueryResult }): ReactElement => (
  <Screen title={title}>
    <Unread query={query} />
  </Screen>
);
