import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { FORMAT_VERSION } from '@/domain/backup/backup';
import { addPendingCapture } from '@/services/capture/pendingCaptures';
import { exportBackup } from '@/services/backup/makingBackup';
import { createFolder, createNotebook } from '@/services/notes/filing';
import { performStory } from './inspect/story/play';
import { syncDevice } from './inspect/story/steps/devices';

// Writes the database, backup and sync folder of the version that is not yet released: npx tsx scripts/write-fixtures.ts

process.env.TZ = 'Asia/Riyadh';

const STEPS = [
  { at: '2027-01-03T10:00', do: 'capture', text: "I'll send Sam the file tomorrow", as: 'file' },
  { do: 'capture', text: 'أحمد سيرسل العقد يوم الثلاثاء الساعة 3', as: 'contract' },
  { do: 'capture', text: "I'll send Sami the report every Monday", as: 'report' },
  { do: 'capture', text: "I'll return the ladder on Thursday", as: 'gone' },
  { do: 'settings', set: { workStart: '09:30', timeOff: [{ from: '2027-03-08', to: '2027-03-12' }] } },
  { do: 'editPerson', name: 'Sami', set: { phone: '+966500000000' } },
  { do: 'sync' },
  { at: '2027-01-04T10:00', do: 'done', item: 'report' },
  { do: 'snooze', item: 'gone' },
  { do: 'edit', item: 'file', set: { note: 'The signed one', remindAt: '2027-01-07T08:00' } },
  { on: 'tablet', do: 'edit', item: 'file', set: { note: 'ref 4471' } },
  { at: '2027-01-06T10:00', on: 'tablet', do: 'followUp', item: 'contract' },
  { do: 'snooze', item: 'file' },
  { do: 'delete', item: 'contract' },
  { do: 'undo' },
  { do: 'delete', item: 'gone' },
  { do: 'mergePeople', name: 'Sami', into: 'Sam' },
  { do: 'edit', item: 'contract', set: { dueAt: null } },
  { do: 'sync' },
];

async function main(folder: string): Promise<void> {
  const stage = await performStory({ devices: ['phone', 'tablet'], steps: STEPS });
  const [phone] = stage.devices.values();
  if (!phone) return;
  const { core } = phone;
  await createNotebook(core, 'Lease', 'ruled', await createFolder(core, 'Home', null));
  await core.write('app', (writer) =>
    addPendingCapture(writer, { id: 'w', text: 'Call Omar', source: 'share', at: writer.now }),
  );
  await syncDevice(stage, phone);

  rmSync(folder, { recursive: true, force: true });
  mkdirSync(`${folder}/sync`, { recursive: true });
  writeFileSync(`${folder}/backup.json`, await exportBackup(core));
  for (const [name, text] of stage.folder) writeFileSync(`${folder}/sync/${name}`, text);
  writeFileSync(`${folder}/promises.db`, (await phone.database).bytes());
}

void main(`fixtures/v${FORMAT_VERSION}`);
