/**
 * Plain DOM elements with React Native's styles. react-native-web's own View, Text and Pressable set up
 * layout, touch and hover tracking for each element, which a screen would pay for hundreds of times.
 */
import type { MouseEvent, PointerEvent, ReactElement } from 'react';
import { unstable_createElement as createElement } from 'react-native-web';
import './elements.css';
import { watchForHold } from './longPress.web';
import type { BoxProps, PressTargetProps, SpanProps } from './props';

const classes = (names: string): object => ({ $$css: true, names });

const BOX = classes('box');
const PRESS_TARGET = classes('box press-target');
const SPAN = classes('span');
const ONE_LINE = classes('span one-line');
const FEW_LINES = classes('span few-lines');

export function Box({ style, accessible, ...props }: BoxProps): ReactElement {
  return createElement('div', { ...props, style: [BOX, style] });
}

function linesStyle(numberOfLines: number | undefined): object {
  if (!numberOfLines) return SPAN;
  return numberOfLines === 1 ? ONE_LINE : [FEW_LINES, { WebkitLineClamp: numberOfLines }];
}

export function Span({
  style,
  numberOfLines,
  allowFontScaling,
  maxFontSizeMultiplier,
  ...props
}: SpanProps): ReactElement {
  return createElement('span', { ...props, style: [linesStyle(numberOfLines), style] });
}

export function PressTarget({
  style,
  onPress,
  onLongPress,
  delayLongPress = 500,
  cancelable,
  accessibilityHint,
  ...props
}: PressTargetProps): ReactElement {
  return createElement('button', {
    // Without it, Safari gives a button no focus.
    tabIndex: 0,
    ...props,
    style: [PRESS_TARGET, style],
    onClick: (event: MouseEvent) => onPress(event.detail > 1),
    onPointerDown: onLongPress && ((event: PointerEvent) => watchForHold(event, delayLongPress, onLongPress)),
  });
}
