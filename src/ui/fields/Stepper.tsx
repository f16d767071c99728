import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { clamp } from 'remeda';
import { roundTo } from '@/domain/units';
import { IconButton } from '../Button';
import { Row } from '../layout';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { themedStyles } from '../theme';
import { radius } from '../tokens';

interface StepperProps {
  label: string;
  detail?: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  show?: (value: number) => string;
}

/** A row with a value between − and +, which are named "Decrease Label" and "Increase Label". */
export function Stepper({
  label,
  detail,
  value,
  onChange,
  min,
  max,
  step = 1,
  show = String,
}: StepperProps): ReactElement {
  const styles = useStyles();
  const move = (by: number): void => onChange(clamp(roundTo(value + by, 0.001), { min, max }));
  return (
    <ListRow
      title={label}
      subtitle={detail}
      trailing={
        <Row gap="xxs" style={styles.stepper}>
          <IconButton
            label={`Decrease ${label}`}
            icon={Minus}
            disabled={value <= min}
            onPress={() => move(-step)}
          />
          <Text variant="label" aria-live="polite" center style={styles.value}>
            {show(value)}
          </Text>
          <IconButton
            label={`Increase ${label}`}
            icon={Plus}
            disabled={value >= max}
            onPress={() => move(step)}
          />
        </Row>
      }
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stepper: { borderRadius: radius.md, backgroundColor: colors.fill, marginVertical: 6 },
  value: { minWidth: 52 },
}));
