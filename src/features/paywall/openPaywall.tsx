import type { LimitedKind } from '@/domain/pro/limits';
import { lazyComponent } from '@/ui/lazyComponent';
import { openOverlay } from '@/ui/overlay/overlays';
import { useStores } from '../useStores';

const Paywall = lazyComponent(async () => (await import('./Paywall')).Paywall);

/** Opens over whatever is being edited, which stays as it is underneath. */
export async function openPaywall(reached?: LimitedKind): Promise<void> {
  await openOverlay((close) => <Paywall reached={reached} onClose={close} />);
}

/** Whether one more of a kind may be made. At the limit it opens the Paywall, and answers once that closes. */
export function useRoomFor(): (kind: LimitedKind) => Promise<boolean> {
  const { pro } = useStores();
  return async (kind) => {
    if (!pro.hasRoomFor(kind)) await openPaywall(kind);
    return pro.hasRoomFor(kind);
  };
}
