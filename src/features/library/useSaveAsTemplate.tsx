import type { TemplateSource } from '@/state/LibraryStore';
import { openOverlay } from '@/ui/overlay/overlays';
import { useRoomFor } from '../paywall';
import { useStores } from '../useStores';
import { useUndo } from '../useUndo';
import { NameSheet } from './NameSheet';

/** Saves a workout's plan as a template. It asks for a name only when the workout's own is taken. */
export function useSaveAsTemplate(): (source: TemplateSource) => Promise<void> {
  const { library } = useStores();
  const roomFor = useRoomFor();
  const offerUndo = useUndo();

  return async (source) => {
    if (!(await roomFor('templates'))) return;
    const template = library.templateFrom(source);
    const problemOf = (name: string): string | null =>
      library.problemWithName('templates', { ...template, name });
    const save = (name: string): void =>
      offerUndo('Saved as a template', library.saveTemplate({ ...template, name }));
    if (!problemOf(template.name)) return save(template.name);

    await openOverlay((close) => (
      <NameSheet
        title="Name the template"
        subtitle={problemOf(template.name) ?? undefined}
        initialName={library.copyOfTemplate(source).name}
        problemOf={problemOf}
        onSave={async (name) => {
          if (!(await roomFor('templates'))) return;
          save(name);
          close();
        }}
      />
    ));
  };
}
