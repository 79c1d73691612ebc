import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { ReadFailure } from '../feedback/Placeholders';

export type LazyView<Props> = ((props: Props) => ReactElement | null) & { preload: () => Promise<unknown> };

/** Loads a component's code on first use. React.lazy would hold it back for 300 ms after each wait. */
export function lazyView<Props extends object>(load: () => Promise<ComponentType<Props>>): LazyView<Props> {
  const cache: { View?: ComponentType<Props> } = {};
  const preload = async (): Promise<ComponentType<Props>> => (cache.View ??= await load());

  function Lazy(props: Props): ReactElement | null {
    const [{ View, failed }, setState] = useState<typeof cache & { failed?: boolean }>({ ...cache });
    useEffect(() => {
      if (View || failed) return;
      preload().then(
        (loaded) => setState({ View: loaded }),
        () => setState({ failed: true }),
      );
    }, [View, failed]);

    if (failed) return <ReadFailure onRetry={() => setState({})} />;
    return View ? <View {...props} /> : null;
  }
  return Object.assign(Lazy, { preload });
}
