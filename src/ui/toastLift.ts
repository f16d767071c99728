import { observable, runInAction } from 'mobx';
import { useEffect } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The height of whatever stands above the tabs, which a toast must clear. */
export const toastLift = observable.box(0);

const liftBy = (height: number): void => runInAction(() => toastLift.set(height));

/** The `onLayout` of a bar above the tabs, for as long as `isShown`. */
export function useToastsAbove(isShown: boolean): (event: LayoutChangeEvent) => void {
  useEffect(() => (isShown ? () => liftBy(0) : undefined), [isShown]);
  return ({ nativeEvent }) => liftBy(nativeEvent.layout.height);
}
