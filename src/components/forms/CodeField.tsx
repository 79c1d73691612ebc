import type { ComponentProps, ReactElement } from 'react';
import { Field } from './Field';

/** For keys, tokens and addresses, which the keyboard must neither correct nor learn. */
export const CodeField = (props: ComponentProps<typeof Field>): ReactElement => (
  <Field autoCapitalize="none" autoComplete="off" autoCorrect={false} spellCheck={false} {...props} />
);
