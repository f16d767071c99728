import Bell from 'lucide-react-native/icons/bell';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { Banner } from '@/ui/notices';
import { useStores } from '../useStores';

/** Asks for what rest alerts need, with the reason, at the first Start only. The workout does not wait for it. */
export const AlertsOffer = observer(function AlertsOffer() {
  const { db, cues } = useStores();
  const [isShown, setIsShown] = useState(() => !db.get('alertsOffered'));
  useEffect(() => {
    if (!db.get('alertsOffered')) db.commit({ alertsOffered: true });
  }, [db]);

  const { notifications, exactAlarms } = cues.permission ?? {};
  const offer =
    notifications === 'askable'
      ? {
          title: 'Get a notification when rest is over.',
          allow: () => cues.requestNotifications(),
        }
      : notifications === 'granted' &&
        exactAlarms === 'denied' && {
          title: 'Allow alarms too, or Android may deliver the alert minutes late.',
          allow: () => cues.requestExactAlarms(),
        };
  if (!isShown || !offer) return null;
  return (
    <Banner
      icon={Bell}
      title={offer.title}
      action={{ label: 'Allow', onPress: offer.allow }}
      onDismiss={() => setIsShown(false)}
    />
  );
});
