import { observer } from 'mobx-react-lite';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FREE_LIMIT, LIMIT_NAMES, type LimitedKind } from '@/domain/pro/limits';
import type { Offer } from '@/platform/types';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { Banner, Loading } from '@/ui/notices';
import { Sheet } from '@/ui/overlay/Sheet';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/toast';
import { useStores } from '../useStores';
import { Limits } from './Limits';
import { OfferPicker } from './OfferPicker';
import { showPolicy } from './policies';
import {
  billedAmount,
  PURCHASE_NOTICES,
  renewalTerms,
  RESTORE_NOTICES,
  STORE_UNAVAILABLE,
  type Notice,
} from './words';

interface PaywallProps {
  /** The limit that led here. */
  reached?: LimitedKind;
  onClose: () => void;
}

/** Undefined while the store is being asked, and empty if it could not be reached. */
function useOffers(): { offers: Offer[] | undefined; retry: () => void } {
  const { pro } = useStores();
  const [offers, setOffers] = useState<Offer[]>();
  const load = useCallback(() => {
    // A subscriber who was offline for too long needs no second purchase.
    void pro.refresh();
    void pro.offers().then(setOffers);
  }, [pro]);
  useEffect(load, [load]);
  function retry(): void {
    setOffers(undefined);
    load();
  }
  return { offers, retry };
}

export const Paywall = observer(function Paywall({ reached, onClose }: PaywallProps) {
  const { pro } = useStores();
  const { isPro, seller } = pro;
  const { offers, retry } = useOffers();
  const [chosenId, setChosenId] = useState<string>();
  const [notice, setNotice] = useState<Notice | null>(null);
  const [isBusy, setBusy] = useState(false);
  const chosen = offers?.find(({ id }) => id === chosenId) ?? offers?.[0];

  useEffect(() => {
    if (!isPro) return;
    showToast({ title: 'PRO is on', message: 'Make as many as you like.' });
    onClose();
  }, [isPro, onClose]);

  async function askStore(question: () => Promise<Notice | null>): Promise<void> {
    setNotice(null);
    setBusy(true);
    setNotice(await question().finally(() => setBusy(false)));
  }
  const buy = ({ id }: Offer): Promise<void> =>
    askStore(async () => PURCHASE_NOTICES[await pro.purchase(id)]);
  const restore = (): Promise<void> => askStore(async () => RESTORE_NOTICES[await pro.restore()]);
  const manage = (): Promise<void> => askStore(async () => ((await pro.manage()) ? null : STORE_UNAVAILABLE));

  function buyLabel(offer: Offer): string {
    if (isBusy) return 'Waiting for the store…';
    return seller === 'local' ? 'Unlock PRO' : `Subscribe for ${billedAmount(offer)}`;
  }
  const shownNotice = notice ?? (offers?.length === 0 ? STORE_UNAVAILABLE : null);

  return (
    <Sheet
      title="Hybrid Planner PRO"
      subtitle={
        reached
          ? `You have used your ${FREE_LIMIT} free ${LIMIT_NAMES[reached]}.`
          : 'Make as many as you like.'
      }
      footer={
        <>
          {shownNotice && <Banner alert {...shownNotice} />}
          {chosen && (
            <Button
              large
              look="primary"
              label={buyLabel(chosen)}
              disabled={isBusy}
              onPress={() => buy(chosen)}
            />
          )}
          {offers?.length === 0 && <Button large look="primary" label="Try again" onPress={retry} />}
          <Row>
            <Button grow label="Restore purchase" disabled={isBusy} onPress={restore} />
            <Button grow label="Not now" onPress={onClose} />
          </Row>
        </>
      }
    >
      <Limits reached={reached} />
      {!offers && <Loading />}
      {seller === 'local' && (
        <Banner
          title="No store in this build"
          message="PRO unlocks on this device for testing, and nothing is charged."
        />
      )}
      {seller !== 'local' && offers && chosen && (
        <>
          <OfferPicker offers={offers} chosen={chosen} onChoose={({ id }) => setChosenId(id)} />
          <Text variant="small" tone="muted">
            {renewalTerms(seller, chosen)}
          </Text>
        </>
      )}
      <Text variant="caption" tone="muted">
        Everything else is free and has no limit. If PRO ends, all that you made stays.
      </Text>
      <Links onManage={seller === 'local' ? undefined : manage} />
    </Sheet>
  );
});

function Links({ onManage }: { onManage?: () => Promise<void> }): ReactElement {
  return (
    <Row wrap gap="xxs" style={styles.links}>
      <Button look="plain" label="Terms" aria-label="Terms of use" onPress={() => showPolicy('terms')} />
      <Button
        look="plain"
        label="Privacy"
        aria-label="Privacy policy"
        onPress={() => showPolicy('privacy')}
      />
      {onManage && <Button look="plain" label="Manage subscription" onPress={onManage} />}
    </Row>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center' } });
