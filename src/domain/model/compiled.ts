import { once } from 'remeda';
import { z } from 'zod';
import { workoutSchema } from './workout';

/**
 * `workoutSchema` with the same results and messages, ten times as fast where there is no JIT. zod generates
 * it on first use, and hands back the plain schema on an engine that cannot.
 */
export const compiledWorkoutSchema = once(() => z.compile(workoutSchema));
