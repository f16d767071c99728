import { observer } from 'mobx-react-lite';
import { useCallback, type ReactElement } from 'react';
import { templateSections } from '@/domain/library/sections';
import { createTemplateSearch } from '@/domain/library/templateSearch';
import type { WorkoutTemplate } from '@/domain/model';
import { joinDetails, withUnitsAttached } from '@/domain/text';
import { describeWorkout } from '@/domain/workout/describe';
import { Browser, BrowserRow } from '../browse';
import { useStores } from '../useStores';

interface TemplateBrowserProps {
  onPress: (template: WorkoutTemplate) => unknown;
  header?: ReactElement;
  onCard?: boolean;
}

export const TemplateBrowser = observer(function TemplateBrowser({
  onPress,
  ...frame
}: TemplateBrowserProps) {
  const { catalog, library, settings } = useStores();
  const { types } = catalog;
  const { unitSystem } = settings.current;
  const createSearch = useCallback(
    (templates: readonly WorkoutTemplate[]) =>
      createTemplateSearch(templates, catalog.exercise, catalog.type),
    [catalog],
  );
  return (
    <Browser
      {...frame}
      noun="templates"
      items={library.templates}
      createSearch={createSearch}
      sectionsOf={(templates) => templateSections(templates, types)}
      renderItem={(template) => (
        <BrowserRow
          item={template}
          details={joinDetails(
            catalog.category(template.categoryId)?.name,
            withUnitsAttached(describeWorkout(template, catalog.exercise, unitSystem)),
          )}
          onPress={() => onPress(template)}
        />
      )}
    />
  );
});
