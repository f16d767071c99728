import { useIsFocused } from '@react-navigation/native';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { RestTimer } from '@/domain/model';
import { describeProgress } from '@/domain/workout/describe';
import { Icon } from '@/ui/Icon';
import { Stack } from '@/ui/layout';
import { columnStyle } from '@/ui/Screen';
import { SportBadge } from '@/ui/sport';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { themedStyles } from '@/ui/theme';
import { useToastsAbove } from '@/ui/toastLift';
import { space } from '@/ui/tokens';
import { useNavigator } from '../routes';
import { useStores } from '../useStores';
import { useRestLeft } from './clocks';
import { RestBanner } from './RestAlerts';

function RestLeft({ timer }: { timer: RestTimer }): ReactElement {
  return (
    <Text variant="figure" tone="inverse">
      {useRestLeft(timer).clock}
    </Text>
  );
}

/** The way back into a workout in progress, above the tabs. */
export const ResumeBar = observer(function ResumeBar() {
  const { session, rest, catalog } = useStores();
  const navigator = useNavigator();
  const styles = useStyles();
  // Under the live screen it would only redraw at every tick.
  const workout = useIsFocused() ? session.current : undefined;
  const liftToasts = useToastsAbove(workout !== undefined);
  if (!workout) return null;
  return (
    <View style={[columnStyle, styles.frame]} onLayout={liftToasts}>
      <RestBanner />
      <Tappable
        aria-label={`Resume ${workout.name}`}
        style={styles.bar}
        onPress={() => navigator.navigate('Session', { id: workout.id })}
      >
        <SportBadge type={catalog.type(workout.typeId)} size={34} />
        <Stack grow>
          <Text variant="label" tone="inverse" numberOfLines={1}>
            Resume {workout.name}
          </Text>
          <Text variant="small" tone="inverse" numberOfLines={1}>
            {describeProgress(workout)}
          </Text>
        </Stack>
        {rest.timer && <RestLeft timer={rest.timer} />}
        <Icon glyph={ChevronUp} tone="inverse" />
      </Tappable>
    </View>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  frame: { gap: space.xs, paddingHorizontal: space.sm, paddingTop: space.sm },
  bar: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: 9,
    paddingRight: space.md,
    borderRadius: 14,
    backgroundColor: colors.text,
  },
}));
