import type { UseQueryResult } from '@tanstack/react-query';
import { useStored } from '@/hooks/useStored';
import { core } from '@/services/core/live';
import { readPersonRecord, type PersonRecord } from '@/services/people/changes';

/** Each row asks for its own person, so a list reads only the history of those on screen. */
export const usePersonRecord = (id: string): UseQueryResult<PersonRecord> =>
  useStored(['person-record', id], () => readPersonRecord(core, id));
