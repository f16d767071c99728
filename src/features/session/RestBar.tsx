import { observer } from 'mobx-react-lite';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/ui/Button';
import { Row, Stack } from '@/ui/layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { space } from '@/ui/tokens';
import { useStores } from '../useStores';
import { useRestLeft, type RestSpan } from './clocks';

const STEP_SEC = 15;

const Controls = memo(function Controls() {
  const { rest } = useStores();
  return (
    <Row gap="xs">
      <Button label={`−${STEP_SEC} s`} style={styles.control} onPress={() => rest.adjust(-STEP_SEC)} />
      <Button label={`+${STEP_SEC} s`} style={styles.control} onPress={() => rest.adjust(STEP_SEC)} />
      <Button label="Skip" look="primary" style={styles.control} onPress={() => rest.skip()} />
    </Row>
  );
});

export const RestBar = observer(function RestBar({ timer }: { timer: RestSpan }) {
  const { rest } = useStores();
  const { colors } = useTheme();
  const { clock, fraction } = useRestLeft(timer);
  return (
    <Stack gap="sm">
      <ProgressBar
        height={4}
        fraction={fraction}
        colors={{ solid: colors.success, soft: colors.successSoft }}
      />
      <Stack>
        <Row wrap style={styles.main}>
          <Text
            role="timer"
            aria-label={`Rest, ${clock} left`}
            variant="display"
            tabular
            maxFontSizeMultiplier={1.2}
          >
            {clock}
          </Text>
          <Controls />
        </Row>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {rest.nextLabel}
        </Text>
      </Stack>
    </Stack>
  );
});

const styles = StyleSheet.create({
  main: { justifyContent: 'space-between' },
  control: { minHeight: 48, paddingHorizontal: space.sm, minWidth: 56 },
});
