import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { FREE_LIMIT } from '@/domain/pro/limits';
import type { ProStore } from '@/state/ProStore';
import { Button } from '@/ui/Button';
import { ListRow, ListSection } from '@/ui/ListRow';
import { showToast } from '@/ui/toast';
import { useStores } from '../useStores';
import { openPaywall } from './openPaywall';
import { RESTORE_NOTICES, STORE_UNAVAILABLE } from './words';

function statusOf({ isPro, isUnconfirmed, seller }: ProStore): { title: string; subtitle: string } {
  if (isPro) {
    const subtitle =
      seller === 'local' ? 'Unlocked on this device, with no store' : 'No limits on what you make';
    return { title: 'PRO is on', subtitle };
  }
  if (isUnconfirmed) {
    return {
      title: 'PRO is paused',
      subtitle: 'The store has not been reached for 7 days. Go online to confirm it.',
    };
  }
  return {
    title: 'Free version',
    subtitle: `${FREE_LIMIT} each of your own templates, types, categories and goals`,
  };
}

/** PRO's part of Settings. */
export const ProSection = observer(function ProSection() {
  const { pro } = useStores();
  const [isRestoring, setRestoring] = useState(false);

  async function restore(): Promise<void> {
    setRestoring(true);
    showToast(RESTORE_NOTICES[await pro.restore().finally(() => setRestoring(false))]);
  }

  async function manage(): Promise<void> {
    if (!(await pro.manage())) showToast(STORE_UNAVAILABLE);
  }

  return (
    <ListSection title="PRO">
      <ListRow
        {...statusOf(pro)}
        trailing={!pro.isPro && <Button look="primary" label="Upgrade" onPress={() => openPaywall()} />}
      />
      <ListRow
        title="Restore purchase"
        value={isRestoring ? 'Asking the store…' : undefined}
        onPress={restore}
      />
      {pro.seller === 'local' ? (
        pro.isPro && <ListRow title="Turn PRO off" onPress={manage} />
      ) : (
        <ListRow chevron title="Manage subscription" onPress={manage} />
      )}
    </ListSection>
  );
});
