import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { countOf } from '@/domain/text';
import { saveSetAside } from '@/features/transfer';
import { useStores } from '@/features/useStores';
import { restartApp } from '@/platform/restart';
import { Stack } from '@/ui/layout';
import { Banner } from '@/ui/notices';
import { columnStyle } from '@/ui/Screen';
import { space } from '@/ui/tokens';

const SAVE_FAILURES = {
  full: 'Storage is full. Free some space and try again; your changes are kept until the app closes.',
  unavailable: 'Storage is not available. Your changes are kept until the app closes.',
  otherTab: 'Your training was changed in another tab. Reload to carry on here.',
};

/** Tells of a failed save or a damaged record, above whichever screen is open. */
export const StorageNotices = observer(function StorageNotices({ children }: { children: ReactNode }) {
  const stores = useStores();
  const insets = useSafeAreaInsets();
  const { saveFailure, setAsideCount, acknowledgeSetAside } = stores.db.health;
  const hasNotice = saveFailure !== null || setAsideCount > 0;
  return (
    <>
      {hasNotice && (
        <Stack
          gap="sm"
          style={[columnStyle, { paddingTop: insets.top + space.sm, paddingHorizontal: space.sm }]}
        >
          {saveFailure && (
            <Banner
              alert
              look="danger"
              icon={TriangleAlert}
              title="Not saved"
              message={SAVE_FAILURES[saveFailure]}
              action={
                saveFailure === 'otherTab'
                  ? { label: 'Reload', onPress: restartApp }
                  : { label: 'Try again', onPress: () => stores.db.retrySave() }
              }
            />
          )}
          {setAsideCount > 0 && (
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
