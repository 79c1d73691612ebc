import type { UseQueryResult } from '@tanstack/react-query';
import type { LedgerTallies } from '@/domain/people/personRecord';
import { useStored } from '@/hooks/useStored';
import { core } from '@/services/core/live';
import { readPersonRecord } from '@/services/people/record';

/** Each row asks for its own person, so a list reads only the history of those on screen. */
export const usePersonRecord = (id: string): UseQueryResult<LedgerTallies> =>
  useStored(['person-record', id], () => readPersonRecord(core, id));
