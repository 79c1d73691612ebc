import type { CountText, Snapshot } from './snapshotFormat';

/** Each count at which English or Arabic takes another plural form. Past 199 they repeat with every hundred. */
export const PLURAL_STEPS = [0, 1, 2, 3, 11, 100, 103, 111];

type Script = Pick<Snapshot, 'digits'>;

export const figure = ({ digits }: Script, value: number): string =>
  String(value).replace(/\d/g, (digit) => digits.charAt(Number(digit)));

export function countText(script: Script, forms: CountText, count: number): string {
  const step = count < 200 ? count : 100 + (count % 100);
  const form = forms.filter(({ from }) => from <= step).at(-1);
  return form?.text.replace('{count}', figure(script, count)) ?? '';
}
