import { tallyPerson } from '@/data/ledger/tallies';
import type { LedgerTallies } from '@/domain/people/personRecord';
import type { Core } from '../core/types';

export const readPersonRecord = (core: Core, id: string): Promise<LedgerTallies> =>
  core.read((db) => tallyPerson(db, id));
