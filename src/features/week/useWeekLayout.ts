import { useWindowDimensions } from 'react-native';
import { space } from '@/ui/tokens';

/** The board stops widening here. */
export const BOARD_WIDTH = 1320;

const WIDE_FROM = 700;
const CRAMPED_BELOW = 350;

interface WeekLayout {
  /** A tablet or desktop, whose columns hold full cards. */
  isWide: boolean;
  /** A small phone or large text, where rows of controls are stacked. */
  isCramped: boolean;
  /** The window's width, in units that grow with the user's text size. */
  textRoom: number;
  boardPadding: number;
  columnWidth: number;
}

export function useWeekLayout(): WeekLayout {
  const { width, fontScale } = useWindowDimensions();
  const textRoom = width / fontScale;
  const isWide = width >= WIDE_FROM;
  const boardPadding = isWide ? space.md : space.xs;
  const columnWidth = (Math.min(width, BOARD_WIDTH) - 2 * boardPadding) / 7;
  return { isWide, isCramped: textRoom < CRAMPED_BELOW, textRoom, boardPadding, columnWidth };
}
