import { addCustomStep, customStepFormSchema, listCustomSteps, type Project } from '@print-studio/journal';
import type { ReactNode } from 'react';
import type { SaveProjectChange } from '../../lib/saveChange';
import { Button, EmptyState, PagedList, RowGroup, Section, TextSheet, useOverlay } from '../ui';
import { CustomStepRow } from './CustomStepRow';
import { LayerSteps } from './LayerSteps';

interface ChecklistPanelProps {
  project: Project;
  onChange: SaveProjectChange;
}

export function ChecklistPanel({ project, onChange }: ChecklistPanelProps): ReactNode {
  const showOverlay = useOverlay();
  const customSteps = listCustomSteps(project);

  function openAddSheet(): void {
    showOverlay((close) => (
      <TextSheet
        title="Add step"
        fieldLabel="Step"
        schema={customStepFormSchema}
        onSave={(label) => onChange((current, context) => addCustomStep(current, label, context))}
        onClose={close}
      />
    ));
  }

  if (project.layers.length === 0 && customSteps.length === 0) {
    return (
      <EmptyState
        icon="good"
        title="No steps yet"
        message="Each layer brings four steps. You can add your own too."
      >
        <Button variant="outline" icon="add" label="Add step" onPress={openAddSheet} />
      </EmptyState>
    );
  }

  return (
    <>
      <PagedList
        items={project.layers}
        initialCount={6}
        renderItem={(layer) => (
          <LayerSteps key={layer.id} project={project} layer={layer} onChange={onChange} />
        )}
      />
      {customSteps.length > 0 && (
        <Section title="Your steps">
          <PagedList
            items={customSteps}
            initialCount={20}
            Container={RowGroup}
            renderItem={(step) => <CustomStepRow key={step.id} step={step} onChange={onChange} />}
          />
        </Section>
      )}
      <Button variant="text" icon="add" label="Add step" onPress={openAddSheet} />
    </>
  );
}
