import type { ItemDraft } from '@/domain/ledger/itemDraft';
import { createCore } from '@/services/core/createCore';
import { createMemoryPlatform } from '@/services/core/memory';
import type { Core } from '@/services/core/types';
import { addItems } from '@/services/items/saving';
import { at, WEDNESDAY_10AM } from './clock';

export const draftOf = (fields: Partial<ItemDraft> = {}): ItemDraft => ({
  title: 'Send the file',
  person: null,
  direction: 'i_owe',
  dueAt: null,
  urgency: 'normal',
  note: '',
  repeat: null,
  remindAt: null,
  ...fields,
});

/** Saves a draft as Capture would, and gives its id. */
export async function captureItem(core: Core, draft: ItemDraft): Promise<string> {
  const [id = ''] = await core.write('app', (writer) => addItems(core, writer, [{ draft, typedText: '' }], 'typed'));
  return id;
}

/** The real core on real SQL, with a clock that the test sets. */
export async function startDevice({ name = 'phone', time = WEDNESDAY_10AM } = {}) {
  const clock = { now: at(time) };
  const platform = createMemoryPlatform(() => clock.now, name);
  const device = {
    clock,
    platform,
    core: createCore(platform),
    state: () => device.core.state.getState(),
    capture: (fields: Partial<ItemDraft> = {}) => captureItem(device.core, draftOf(fields)),
    /** Moves the clock and resumes the app. */
    async openAt(wallTime: string) {
      clock.now = at(wallTime);
      await device.core.wake('resume');
      await device.core.settled();
    },
    /** A new core on the same storage, with no followers. */
    async restart() {
      device.core = createCore(platform);
      await device.core.start();
    },
  };
  await device.core.start();
  return device;
}
