import { startNudgingDevice } from '@/testing/nudging';
import { startHousehold } from '@/testing/syncing';
import { finishItems, snoozeItems } from '../items/changes';
import { changeSettings } from '../settings';
import { createDrawnWidgets } from '../widgets/drawnWidgets';
import { reconcile } from './reconciling';

test('finishing on the phone clears the tablet’s alerts, and a late Snooze there reopens nothing', async () => {
  const { store, devices } = await startHousehold(['other']);
  const [phone, tablet] = [devices[0], await startNudgingDevice({})];
  const id = await phone.capture({ dueAt: '2027-01-07' });
  await phone.sync();
  await reconcile(tablet.core, store);
  await tablet.core.settled();
  await tablet.openAt('2027-01-06T11:00');
  expect(tablet.scheduler.showing()).toHaveLength(1);

  await phone.change((writer) => finishItems(writer, [id]));
  await phone.sync();
  await reconcile(tablet.core, store);
  await tablet.core.write('notification', (writer) => snoozeItems(writer, [id]));
  await tablet.core.settled();
  expect([tablet.scheduler.showing(), tablet.scheduler.pending(), tablet.state().open]).toEqual([[], [], []]);
});

test('a language and an item that arrive by sync reach the widget', async () => {
  const { devices, syncAll } = await startHousehold();
  const [phone, tablet] = devices;
  await changeSettings(phone.core, { uiLanguage: 'ar' });
  await phone.capture({ dueAt: '2027-01-06' });
  await syncAll();
  const content = await createDrawnWidgets(tablet.core).content();
  expect(content.view('both').todayCount).toBe(1);
  expect(content.view('both').rows).toMatchObject([{ party: 'عليّ' }]);
});
