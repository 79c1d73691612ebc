/** Android's names for the two widgets. The build makes a receiver of each. */
export const WIDGET_NAMES = { list: 'PromiseList', counts: 'PromiseCounts' } as const;

export interface WidgetHost {
  system: 'ios' | 'android';
  /** Asks the home screen to add a widget. False when it takes no such requests. */
  pin?(): Promise<boolean>;
}
