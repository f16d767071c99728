export { openHints } from './HintsSheet';
export { openMissed, openShift } from './RescheduleSheets';
export { openPlans, openRemovePlan } from './PlansSheet';
export { openRepeat } from './RepeatSheet';
