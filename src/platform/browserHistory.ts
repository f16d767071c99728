type Handler = () => boolean;

let newestFirst: readonly Handler[] = [];
let lastDepth = 0;

/** How many entries the app has added below and at this one. */
function depth(): number {
  return (history.state as { depth: number } | null)?.depth ?? 0;
}

function onPopState(): void {
  const isBack = depth() < lastDepth;
  lastDepth = depth();
  // What was closed by its own button has left an entry behind, which Back must pass over.
  if (isBack && !newestFirst.some((handler) => handler())) history.back();
}

/** Lets the browser's Back close a sheet or a screen, where it would leave the app. The address never changes. */
export function onBrowserBack(handler: Handler): () => void {
  newestFirst = [handler, ...newestFirst];
  while (depth() < newestFirst.length) history.pushState({ depth: depth() + 1 }, '');
  lastDepth = depth();
  window.addEventListener('popstate', onPopState);
  return () => {
    newestFirst = newestFirst.filter((other) => other !== handler);
  };
}
