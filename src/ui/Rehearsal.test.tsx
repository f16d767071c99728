import { renderAsync, screen } from '@testing-library/react-native';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { Rehearsal } from './Rehearsal';
import { Text } from './Text';

async function rehearse(children: ReactNode) {
  const onEnd = jest.fn();
  await renderAsync(
    <View>
      <Rehearsal onEnd={onEnd}>{children}</Rehearsal>
    </View>,
  );
  return onEnd;
}

test('a rehearsed screen is drawn, but shows nothing and runs no effect', async () => {
  const [draw, effect] = [jest.fn(), jest.fn()];
  function Screen() {
    draw();
    useEffect(() => void effect(), []);
    return <Text>Squat</Text>;
  }

  const onEnd = await rehearse(<Screen />);

  expect(draw).toHaveBeenCalled();
  expect(effect).not.toHaveBeenCalled();
  expect(screen.root).toBeEmptyElement();
  expect(onEnd).toHaveBeenCalledTimes(1);
});

test('@faults a screen that throws in rehearsal ends it, and harms nothing', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  function Broken(): never {
    throw new Error('Broken on purpose');
  }

  expect(await rehearse(<Broken />)).toHaveBeenCalledTimes(1);
  expect(screen.root).toBeEmptyElement();
});
