import { useEffect, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { coveredProps } from './focus';
import { dismissAllOverlays, openOverlays, OverlayContext } from './overlays';

/** Draws sheets in the app's own tree. Native modals cannot be stacked on iOS, and would hide toasts. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const overlays = useSyncExternalStore(openOverlays.subscribe, openOverlays.get);
  useEffect(() => dismissAllOverlays, []);
  // A phone would flatten these views until they are covered, and then take every screen off and put it back.
  return (
    <>
      <View collapsable={false} role="main" style={styles.app} {...coveredProps(overlays.length > 0)}>
        {children}
      </View>
      {overlays.map(({ key, content, dismiss }, index) => {
        const isTop = index === overlays.length - 1;
        return (
          <View key={key} collapsable={false} style={StyleSheet.absoluteFill} {...coveredProps(!isTop)}>
            <OverlayContext value={{ dismiss, isTop }}>{content}</OverlayContext>
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
