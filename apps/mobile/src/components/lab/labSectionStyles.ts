export const LAB_SECTION_STYLES = {
  inProgress: {
    label: 'In progress',
    icon: 'inProgress',
    tone: 'primary',
    emptyText: 'A project appears here after its first pull.',
  },
  drying: { label: 'Drying', icon: 'drying', tone: 'drying', emptyText: 'The rack is clear.' },
  dueSoon: { label: 'Due soon', icon: 'clock', tone: 'dueSoon', emptyText: 'No print dates are coming up.' },
  overdue: { label: 'Overdue', icon: 'warning', tone: 'warning', emptyText: 'Nothing is late.' },
} as const;

export type LabSectionName = keyof typeof LAB_SECTION_STYLES;
