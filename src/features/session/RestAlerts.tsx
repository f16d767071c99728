import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { reaction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import type { Stores } from '@/state/Stores';
import { Banner } from '@/ui/notices';
import { showToast } from '@/ui/toast';
import { useNavigator } from '../routes';
import { useStores } from '../useStores';

const ROUTES_WITH_BANNER = ['Tabs', 'Session'];

export function hasRestBanner({ rest, player, cues }: Stores): boolean {
  return !cues.systemDelivers && (rest.timer !== null || rest.ended !== null || player.cues.length > 0);
}

/** Stands in for the notification: it says so during the rest, and becomes the alert at its end. */
export const RestBanner = observer(function RestBanner() {
  const stores = useStores();
  const { rest, cues } = stores;
  if (!hasRestBanner(stores)) return null;
  if (rest.ended) {
    const { title, body } = rest.ended;
    return (
      <Banner
        alert
        look="success"
        icon={BellRing}
        title={title}
        message={body}
        onDismiss={() => rest.dismissEnded()}
      />
    );
  }
  const isOff = cues.permission?.notifications !== 'granted';
  const cause = isOff ? 'Notifications are off' : 'The notification failed';
  return <Banner icon={BellOff} title={`${cause}. Keep the app open.`} />;
});

/** Says "Rest over" wherever the banner does not. */
export function RestOverToast(): null {
  const { rest, cues } = useStores();
  const navigator = useNavigator();
  useEffect(
    () =>
      reaction(
        () => rest.ended,
        (ended) => {
          const route = navigator.getState()?.routes.at(-1)?.name ?? 'Tabs';
          const bannerShows = !cues.systemDelivers && ROUTES_WITH_BANNER.includes(route);
          if (ended && !bannerShows) showToast({ title: ended.title, message: ended.body });
        },
      ),
    [rest, cues, navigator],
  );
  return null;
}
