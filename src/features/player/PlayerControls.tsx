import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { PlayerView } from '@/domain/player/describe';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { useStores } from '../useStores';

/** The likeliest tap is always at the right, under the thumb. */
export function PlayerControls({ view, isPaused }: { view: PlayerView; isPaused: boolean }): ReactElement {
  const { player } = useStores();
  const { mode, isSplit } = view;
  const done = {
    label: isSplit && mode === 'stopwatch' ? 'Split' : 'Done',
    onPress: () => player.complete(),
  };
  const main = {
    // `complete` ignores the second half of a double tap on Done, which lands here.
    wait: { label: 'Skip', onPress: () => player.complete() },
    amrap: { label: '+1 round', onPress: () => player.countRound() },
    countdown: done,
    stopwatch: done,
    emom: null,
  }[mode];
  return (
    <Row>
      <Button
        large
        grow
        look={isPaused ? 'primary' : 'secondary'}
        label={isPaused ? 'Resume' : 'Pause'}
        onPress={() => (isPaused ? player.resume() : player.pause())}
        style={styles.side}
      />
      {mode !== 'wait' && (
        <Button large grow label="Skip" onPress={() => player.skip()} style={styles.side} />
      )}
      {main && <Button large grow look={isPaused ? 'secondary' : 'primary'} {...main} style={styles.main} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  side: { paddingHorizontal: 0 },
  main: { paddingHorizontal: 0, flexGrow: 1.5 },
});
