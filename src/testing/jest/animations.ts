// Reanimated runs its real JavaScript implementation under Jest, on timers.
import { setUpTests } from 'react-native-reanimated';

setUpTests();
