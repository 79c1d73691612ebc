import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { ReadFailure } from '../feedback/Placeholders';

/** Fetches a heavy component's code on first use. React.lazy would hold it back for 300 ms after each wait. */
export function lazyView<Props extends object>(load: () => Promise<ComponentType<Props>>): ComponentType<Props> {
  const cache: { View?: ComponentType<Props> } = {};
  const loadOnce = async (): Promise<ComponentType<Props>> => (cache.View ??= await load());

  return function Lazy(props: Props): ReactElement | null {
    const [{ View, failed }, setState] = useState<typeof cache & { failed?: boolean }>({ ...cache });
    useEffect(() => {
      if (View || failed) return;
      loadOnce().then(
        (loaded) => setState({ View: loaded }),
        () => setState({ failed: true }),
      );
    }, [View, failed]);

    if (failed) return <ReadFailure onRetry={() => setState({})} />;
    return View ? <View {...props} /> : null;
  };
}
