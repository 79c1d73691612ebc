import { isSecondTap } from './adapter';

const tap = (timestamp, pageY) => isSecondTap({ nativeEvent: { timestamp, pageY } });

test('only a quick second tap on the same spot is a double tap', () => {
  expect([tap(1000, 200), tap(1150, 204), tap(1300, 270), tap(2000, 270)]).toEqual([false, true, false, false]);
});

test('a press that has no place or time is never one', () => {
  expect([tap(), tap()]).toEqual([false, false]);
});
