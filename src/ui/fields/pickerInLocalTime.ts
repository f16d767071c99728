// The date picker sends every day through dayjs's time zone plugin, which parses the output of Intl. Hermes writes
// midnight as 24:00, so the day that was tapped could come back as another. A calendar needs no zone but the phone's.
import dayjs, { type ConfigType, type Dayjs } from 'dayjs';
import timezone from 'dayjs/plugin/timezone';

// A plugin is installed once, so the picker's own call will not undo what follows.
dayjs.extend(timezone);
dayjs.prototype.tz = function (this: Dayjs): Dayjs {
  return this;
};
Object.assign(dayjs, {
  tz: Object.assign((date: ConfigType) => dayjs(date), { setDefault: () => undefined }),
});
