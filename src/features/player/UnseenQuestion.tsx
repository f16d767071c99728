import { observer } from 'mobx-react-lite';
import { countOf } from '@/domain/text';
import { Button } from '@/ui/Button';
import { Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useStores } from '../useStores';

/** Takes the player's place once it turns out to have been left running. */
export const UnseenQuestion = observer(function UnseenQuestion() {
  const { player } = useStores();
  const sets = countOf(player.unseenCount, 'set');
  return (
    <Stack role="region" aria-label="Player" gap="sm">
      <Stack gap="xxs">
        <Text variant="heading">Did you finish?</Text>
        <Text variant="caption" tone="muted">
          The timer ran through {sets} while you were away. If you stopped partway, tick what you did.
        </Text>
      </Stack>
      <Row>
        <Button large grow label="No" onPress={() => player.stop()} />
        <Button large grow look="primary" label={`Log ${sets}`} onPress={() => player.logUnseen()} />
      </Row>
    </Stack>
  );
});
