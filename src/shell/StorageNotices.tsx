import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { countOf } from '@/domain/text';
import { saveSetAside } from '@/features/transfer';
import { useStores } from '@/features/useStores';
import { Stack } from '@/ui/layout';
import { Banner } from '@/ui/notices';
import { columnStyle } from '@/ui/Screen';
import { space } from '@/ui/tokens';

const FULL = 'Storage is full. Free some space before you close the app.';
const UNAVAILABLE = 'Storage is not available. Save a backup in Settings before you close the app.';

/** Tells of a failed save or else a damaged record, above whichever screen is open. */
export const StorageNotices = observer(function StorageNotices({ children }: { children: ReactNode }) {
  const stores = useStores();
  const { db, device } = stores;
  const insets = useSafeAreaInsets();
  const { saveFailure, setAsideCount, acknowledgeSetAside } = db.health;
  const hasNotice = saveFailure !== null || setAsideCount > 0;
  // Leaving the app may be the last chance to save, and whoever returns to it may have made room.
  useEffect(
    () => (saveFailure ? device.lifecycle.onChange(() => void db.retrySave()) : undefined),
    [saveFailure, db, device],
  );
  return (
    <>
      {hasNotice && (
        <Stack style={[columnStyle, { paddingTop: insets.top + space.sm, paddingHorizontal: space.sm }]}>
          {saveFailure ? (
            <Banner
              alert
              look="danger"
              title="Not saved"
              message={saveFailure === 'full' ? FULL : UNAVAILABLE}
              action={{ label: 'Try again', onPress: () => db.retrySave() }}
            />
          ) : (
            <Banner
              alert
              look="warning"
              title={`${countOf(setAsideCount, 'damaged record')} set aside`}
              message="Everything else opened as usual."
              action={{ label: 'Save a copy', onPress: () => saveSetAside(stores) }}
              onDismiss={acknowledgeSetAside}
            />
          )}
        </Stack>
      )}
      <SafeAreaInsetsContext value={hasNotice ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
});
