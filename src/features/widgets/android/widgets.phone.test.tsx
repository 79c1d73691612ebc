import { PixelRatio } from 'react-native';
import { requestWidgetUpdate } from 'react-native-android-widget';
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';
import { UNDO_MILLISECONDS } from '@/domain/widgets/buildSnapshot';
import { WIDGET_NAMES } from '@/platform/widgets/types';
import { core } from '@/services/core/live';
import { changeSettings } from '@/services/settings';
import { startFollowers } from '@/services/startup';
import { drawnWidgets } from '@/services/widgets/live';
import { anItem, aPerson } from '@/testing/records';
import { handleWidgetTask } from './tasks';

jest.mock('@/services/core/live', () => {
  const { createCore } = jest.requireActual('@/services/core/createCore');
  const { createMemoryPlatform } = jest.requireActual('@/services/core/memory');
  return { core: createCore(createMemoryPlatform(() => Date.now())) };
});
jest.mock('@/services/startup', () => ({ startFollowers: jest.fn(async () => undefined) }));
jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  requestWidgetUpdate: jest.fn(),
}));

const MEDIUM = { widgetName: WIDGET_NAMES.list, widgetId: 1, width: 340, height: 184 };
const TITLES = Array.from({ length: 12 }, (_, index) => `Promise ${index + 10}`);

const nodesOf = (node) => [node.props, ...(node.children ?? []).flatMap(nodesOf)];
const flatten = ({ light, dark }) => buildWidgetTree(dark) && nodesOf(buildWidgetTree(light));
const textsOf = (nodes) => nodes.flatMap(({ text }) => text ?? []);
const buttonsOf = (nodes, action) => nodes.filter(({ clickAction }) => clickAction === action);

async function draw(widget = {}) {
  const renderWidget = jest.fn();
  await handleWidgetTask({ widgetAction: 'WIDGET_UPDATE', widgetInfo: { ...MEDIUM, ...widget }, renderWidget });
  return flatten(renderWidget.mock.calls[0][0]);
}

beforeEach(async () => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1);
  await core.start();
  jest.useFakeTimers({ now: new Date('2027-01-06T10:00') });
  const dana = aPerson({ id: 'dana', name: 'Dana' });
  await core.write('sync', async (writer) => {
    await writer.accept('person', [dana]);
    await writer.accept(
      'item',
      TITLES.map((title) => anItem({ id: title, title, personId: dana.id, dueAt: '2027-01-06' })),
    );
  });
  await changeSettings(core, { uiLanguage: 'en', arabicDigits: false });
});

afterEach(() => jest.useRealTimers());

test.each([
  [164, 164, 1],
  [340, 176, 3],
  [340, 370, 6],
])('at %i by %i it has %i rows, each with a done button', async (width, height, rows) => {
  const buttons = buttonsOf(await draw({ width, height }), 'done');
  expect(buttons.map(({ clickActionData }) => clickActionData.itemId)).toEqual(TITLES.slice(0, rows));
  expect(buttons.every((button) => button.width >= 44 && button.height >= 44)).toBe(true);
});

test('the heading opens Today, plus opens Capture, a row opens its item, and each has a label', async () => {
  const nodes = await draw();
  const links = buttonsOf(nodes, 'OPEN_URI').map(({ clickActionData }) => clickActionData.uri);
  expect(links.slice(0, 3)).toEqual(['promises://today', 'promises://capture', 'promises://item/Promise%2010']);
  expect(nodes.filter(({ clickAction, accessibilityLabel }) => clickAction && !accessibilityLabel)).toEqual([]);
});

test('only the large size carries the brief, which opens its promise', async () => {
  const briefIn = (nodes) => nodes.find(({ accessibilityLabel }) => accessibilityLabel?.startsWith('Start with'));
  expect(briefIn(await draw({ height: 370 })).clickActionData.uri).toBe('promises://item/Promise%2010');
  expect(briefIn(await draw())).toBeUndefined();
});

test.each([
  [130, 110, 2],
  [164, 164, 3],
])('at %i by %i the title has %i lines', async (width, height, lines) => {
  expect((await draw({ width, height })).find(({ text }) => text === TITLES[0]).maxLines).toBe(lines);
});

test('the counts widget holds no title or name', async () => {
  const nodes = await draw({ widgetName: WIDGET_NAMES.counts });
  expect(textsOf(nodes)).toEqual(['0 late', '12 due today', 'Wed 6 Jan']);
  expect(JSON.stringify(nodes)).not.toMatch(/Promise 1|Dana/);
});

test('a widget shows only the ledger chosen for it', async () => {
  await drawnWidgets.setScope(2, 'owed_to_me');
  expect(textsOf(await draw({ widgetId: 2 }))).toEqual([
    'All clear',
    'Owed to me',
    'Wed 6 Jan',
    'Nothing here — capture a promise',
  ]);
});

test('in Arabic, the done button comes after the words, on the right', async () => {
  const doneComesFirst = (nodes) =>
    nodes.indexOf(buttonsOf(nodes, 'done')[0]) < nodes.findIndex(({ text }) => text?.includes(TITLES[0]));
  expect(doneComesFirst(await draw())).toBe(true);
  await changeSettings(core, { uiLanguage: 'ar' });
  expect(doneComesFirst(await draw())).toBe(false);
});

test('beside Arabic-Indic digits there is no dot, which would read as a zero', async () => {
  await core.write('app', (writer) => writer.update('item', TITLES, () => ({ dueAt: '2027-01-02' })));
  await changeSettings(core, { uiLanguage: 'ar', arabicDigits: true });
  await drawnWidgets.setScope(3, 'i_owe');
  const drawn = JSON.stringify([await draw(), await draw({ widgetId: 3, widgetName: WIDGET_NAMES.counts })]);
  expect(drawn).toContain('٤ أيام');
  expect(drawn).not.toContain('·');
});

test('a tap with the app killed saves, shows Undo in place, and then moves the rows up', async () => {
  const pictures = [];
  jest.mocked(requestWidgetUpdate).mockImplementation(async ({ widgetName, renderWidget }) => {
    if (widgetName === MEDIUM.widgetName) pictures.push(flatten(renderWidget(MEDIUM)));
  });
  const task = handleWidgetTask({
    widgetAction: 'WIDGET_CLICK',
    widgetInfo: MEDIUM,
    clickAction: 'done',
    clickActionData: { itemId: TITLES[0] },
  });
  await jest.advanceTimersByTimeAsync(UNDO_MILLISECONDS);
  await task;

  const idsOf = (nodes, action) => buttonsOf(nodes, action).map(({ clickActionData }) => clickActionData.itemId);
  expect(startFollowers).toHaveBeenCalled();
  expect(core.state.getState().done).toMatchObject([{ id: TITLES[0] }]);
  expect(pictures.map((nodes) => [idsOf(nodes, 'undo'), idsOf(nodes, 'done')])).toEqual([
    [[TITLES[0]], TITLES.slice(1, 3)],
    [[], TITLES.slice(1, 4)],
  ]);
});
