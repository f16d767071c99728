/** The three elements that the app's controls are made of. */
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import type { BoxProps, PressTargetProps, SpanProps } from './props';

export function Box(props: BoxProps): ReactElement {
  // A view that is flattened away cannot be measured.
  return <View collapsable={!props.ref} {...props} />;
}

export function Span(props: SpanProps): ReactElement {
  return <Text {...props} />;
}

export function PressTarget({ onPress, style, ...props }: PressTargetProps): ReactElement {
  return (
    <Pressable
      onPress={() => onPress(false)}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
