import type { ReactElement } from 'react';
import type { Offer } from '@/platform/types';
import { Row } from '@/ui/layout';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { themedStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { billedAmount, PLAN_NAMES } from './words';

interface OfferPickerProps {
  offers: readonly Offer[];
  chosen: Offer;
  onChoose: (offer: Offer) => void;
}

/** The stores require the amount that is billed to be the most prominent figure. */
export function OfferPicker({ offers, chosen, onChoose }: OfferPickerProps): ReactElement {
  const styles = useStyles();
  return (
    <Row wrap role="radiogroup" aria-label="Plan">
      {offers.map((offer) => (
        <Tappable
          key={offer.id}
          role="radio"
          aria-label={`${PLAN_NAMES[offer.period]}, ${billedAmount(offer)}`}
          aria-checked={offer === chosen}
          style={[styles.offer, offer === chosen && styles.chosen]}
          onPress={() => onChoose(offer)}
        >
          <Text variant="label">{PLAN_NAMES[offer.period]}</Text>
          <Text variant="heading">{offer.price}</Text>
          <Text variant="caption" tone="muted">
            every {offer.period}
          </Text>
        </Tappable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  offer: {
    flexGrow: 1,
    minWidth: '40%',
    padding: space.md,
    borderRadius: radius.lg,
    borderWidth: 2,
    borderColor: colors.line,
  },
  chosen: { borderColor: colors.text, backgroundColor: colors.fill },
}));
