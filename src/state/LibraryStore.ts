import type { Core } from './Core';
import { upsert } from '@/domain/lists';
import type { WorkoutTemplate } from '@/domain/model';
import type { Commit } from './data/Database';

export class LibraryStore {
  constructor(readonly core: Core) {}

  saveTemplate(template: WorkoutTemplate): Commit {
    return this.core.db.commit({ templates: upsert(this.core.db.get('templates'), template) });
  }
}
