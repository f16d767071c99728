/**
 * Plain DOM elements with React Native's styles. react-native-web's own View, Text and Pressable set up
 * layout, touch and hover tracking for each element, which a screen would pay for hundreds of times.
 */
import type { KeyboardEvent, MouseEvent, PointerEvent, ReactElement, SyntheticEvent } from 'react';
import { unstable_createElement as createElement } from 'react-native-web';
import './elements.css';
import { watchForHold } from './longPress.web';
import type { BoxProps, PressTargetProps, SpanProps } from './props';
import { showTouch } from './touchFeedback.web';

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

/** A browser clicks a button again and again while Enter is held. */
function dropRepeatedEnter(event: KeyboardEvent): void {
  if (event.repeat && event.key === 'Enter') event.preventDefault();
}

const keep = (event: SyntheticEvent): void => event.stopPropagation();

/** A swipe around the control cannot take over a press whose moves it never hears of. */
const UNCANCELABLE = { onMouseMove: keep, onTouchMove: keep };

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
    ...(cancelable === false && UNCANCELABLE),
    style: [PRESS_TARGET, style],
    onKeyDown: dropRepeatedEnter,
    onClick: (event: MouseEvent) => onPress(event.detail > 1),
    onPointerDown: (event: PointerEvent) => {
      showTouch(event);
      if (onLongPress) watchForHold(event, delayLongPress, onLongPress);
    },
  });
}
