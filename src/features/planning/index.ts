export { DragHint, useHintedIds } from './weekHints';
export { EmptyWeekOffer, usePlanningMenu } from './weekActions';
export { WeekNotices } from './WeekNotices';
