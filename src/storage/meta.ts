import { z } from 'zod';
import { FORMAT_VERSION } from '@/domain/model';
import { SUMMARY_VERSION } from './summaries';

export const metaSchema = z.object({ format: z.int().positive(), summaries: z.int().optional() });

export const currentMeta: z.infer<typeof metaSchema> = { format: FORMAT_VERSION, summaries: SUMMARY_VERSION };
