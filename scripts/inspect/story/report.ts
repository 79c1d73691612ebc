import { selectRecords } from '@/data/records/storage';
import { inLedgerOrder } from '@/domain/ledger/sections';
import { dueDay, dueTime } from '@/domain/time/due';
import { dayReport } from '../dayReport';
import { nameOf, type Device, type Stage } from './stage';

export async function deviceReport(stage: Stage, { core, plan, scheduler, output }: Device): Promise<object> {
  const { people } = core.state.getState();
  const day = await dayReport(core, plan.getState(), scheduler.pending());
  const items = inLedgerOrder(await core.read((db) => selectRecords(db, 'item')));
  return {
    ...day,
    people: day.people.map((tally) => {
      const { name, phone, email } = people.get(tally.id) ?? {};
      return { ...tally, name, phone, email };
    }),
    items: items.map((item) => ({
      id: item.id,
      as: nameOf(stage, item),
      title: item.title,
      person: people.get(item.personId ?? '')?.name ?? null,
      direction: item.direction,
      status: item.status,
      due: item.dueAt && dueDay(item.dueAt),
      time: item.dueAt && dueTime(item.dueAt),
      urgency: item.urgency,
      note: item.note,
      postponeCount: item.postponeCount,
    })),
    ...output,
  };
}
