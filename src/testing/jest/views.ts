// React Native's stand-in for a view lacks this method of the real one. Under Jest nothing has a size.
import { View } from 'react-native';

Object.assign((View as unknown as { prototype: object }).prototype, {
  getBoundingClientRect: () => ({ x: 0, y: 0, top: 0, bottom: 0, width: 0, height: 0 }),
});
