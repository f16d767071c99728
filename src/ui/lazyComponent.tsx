import { useEffect, useState, type ComponentType, type ReactNode } from 'react';

const loaders: (() => Promise<unknown>)[] = [];

/**
 * A component whose code loads when it is first drawn. React's own `lazy` would hold each first
 * appearance back by 300 ms, even with the code at hand.
 */
export function lazyComponent<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  { preload = true } = {},
): (props: Props) => ReactNode {
  let loaded: ComponentType<Props> | undefined;
  const loadOnce = async (): Promise<ComponentType<Props>> => (loaded ??= await load());
  if (preload) loaders.push(loadOnce);

  return function Lazy(props: Props): ReactNode {
    const [{ Component, error }, setState] = useState({ Component: loaded, error: null as Error | null });
    useEffect(() => {
      if (Component) return;
      loadOnce().then(
        (component) => setState({ Component: component, error: null }),
        (cause: Error) => setState({ Component: undefined, error: cause }),
      );
    }, [Component]);
    if (error) throw error;
    return Component ? <Component {...props} /> : null;
  };
}

/** Loads the lazy components one by one, leaving room for taps in between. Call it after the first screen. */
export async function preloadComponents(): Promise<void> {
  for (const load of loaders) await load().catch(() => undefined);
}
