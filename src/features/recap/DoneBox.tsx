import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import type { SetRecord } from '@/domain/model';
import { Icon } from '@/ui/Icon';
import { Tappable } from '@/ui/Tappable';
import { themedStyles } from '@/ui/theme';
import { radius, TOUCH_SIZE } from '@/ui/tokens';

interface DoneBoxProps {
  name: string;
  sets: readonly SetRecord[];
  onChange: (done: boolean) => void;
}

/** Ticks or unticks all of an exercise's sets. */
export function DoneBox({ name, sets, onChange }: DoneBoxProps): ReactElement {
  const styles = useStyles();
  const [isAll, isAny] = [sets.every((set) => set.done), sets.some((set) => set.done)];
  const isPartly = isAny && !isAll;
  return (
    <Tappable
      role="checkbox"
      aria-label={`${name} done`}
      aria-checked={isPartly ? 'mixed' : isAny}
      style={[styles.box, isAny && styles.done]}
      onPress={() => onChange(!isAll)}
    >
      <Icon
        glyph={isPartly ? Minus : Check}
        size={22}
        strokeWidth={2.8}
        tone={isAny ? 'success' : 'outline'}
      />
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  box: {
    // In line with the ticks of the sets below it.
    width: 48,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
  done: { backgroundColor: colors.successSoft },
}));
