import { DEFAULT_SETTINGS } from '@/domain/records/settings';
import type { Item } from '@/domain/records/types';
import { firstTurn } from '@/domain/repeats/series';
import { understand } from '@/services/assistant/understand';
import { at } from './clock';
import { startDevice } from './device';
import { anItem, aPerson } from './records';

const ASKED_AT = '2027-01-11T10:00';

const NAMES = { sam: 'Sam Hill', dana: 'Dana', will: 'Will', ahmed: 'أحمد', sara: 'سارة', ali: 'علي', khaled: 'خالد' };

type Line = [id: string, title: string, personId: string | null, dueAt: string | null, more?: Partial<Item>];

function promises(): Item[] {
  const done = (day: string): Partial<Item> => ({ status: 'done', completedAt: at(`${day}T12:00`) });
  const repeat = { pattern: { unit: 'week', every: 1, weekdays: [3] }, until: null, count: null } as const;
  const weekly = firstTurn('weekly', { repeat, dueAt: '2027-01-13' }, '2027-01-11', DEFAULT_SETTINGS);
  const mine: Line[] = [
    ['budget', 'Send the budget', 'sam', '2027-01-07'],
    ['call', 'Call the dentist', null, '2027-01-11', { urgency: 'high' }],
    ['تقرير', 'إرسال التقرير', 'ahmed', '2027-01-12'],
    ['weekly', 'Timesheet', null, null, weekly],
    ['lease', 'Sign the lease', 'dana', '2027-01-15', { postponeCount: 1 }],
    ['إيجار', 'دفع الإيجار', 'ali', '2027-02-01'],
    ['slides', 'Send the slides', 'dana', '2027-01-05', done('2027-01-05')],
    ['عرض', 'تسليم العرض', 'sara', '2027-01-10', done('2027-01-10')],
  ];
  const theirs: Line[] = [
    ['عقد', 'العقد', 'ahmed', '2027-01-10', { urgency: 'high' }],
    ['invoice', 'Invoice', 'dana', '2027-01-14'],
    ['صور', 'الصور', 'sara', '2027-01-16'],
    ['keys', 'Office keys', 'will', '2027-01-19'],
    ['drill', 'Return the drill', 'sam', null],
    ['فاتورة', 'الفاتورة', 'khaled', '2027-01-06', done('2027-01-06')],
  ];
  const itemOf =
    (direction: Item['direction']) =>
    ([id, title, personId, dueAt, more]: Line) =>
      anItem({ id, title, personId, dueAt, direction, ...more });
  return [...mine.map(itemOf('i_owe')), ...theirs.map(itemOf('owed_to_me'))];
}

/** Asks about fixed ledgers on a Monday. The reply is the ids that were listed, or else its kind. */
export async function startAsking() {
  const { core } = await startDevice({ time: ASKED_AT });
  await core.write('import', async (writer) => {
    await writer.accept(
      'person',
      Object.entries(NAMES).map(([id, name]) => aPerson({ id, name, aliases: id === 'khaled' ? ['أبو فهد'] : [] })),
    );
    await writer.accept('item', promises());
  });
  const ask = async (text: string): Promise<string> => {
    const meaning = await core.read((db) => understand(db, core.state.getState(), text, core.now()));
    if (meaning.kind !== 'list') return meaning.kind;
    const { items, comingTurns } = meaning.answer;
    return (
      items
        .map(({ id }) => (comingTurns[id] ? `${comingTurns[id]}+` : id))
        .sort()
        .join(' ') || 'none'
    );
  };
  return { core, ask };
}
