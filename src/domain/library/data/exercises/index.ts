import arms from './arms.json';
import back from './back.json';
import chest from './chest.json';
import conditioning from './conditioning.json';
import core from './core.json';
import cycling from './cycling.json';
import legs from './legs.json';
import outdoors from './outdoors.json';
import power from './power.json';
import running from './running.json';
import shoulders from './shoulders.json';
import sports from './sports.json';
import swimming from './swimming.json';
import yoga from './yoga.json';

/** Exercises that have their sport, category and measure in common. An exercise's own values win. */
interface Section {
  shared: object;
  exercises: object[];
}

export const exerciseData: Section[] = [
  legs,
  chest,
  back,
  shoulders,
  arms,
  core,
  power,
  conditioning,
  running,
  cycling,
  swimming,
  outdoors,
  sports,
  yoga,
].flat();
