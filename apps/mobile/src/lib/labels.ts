import {
  getLayerNumber,
  type Format,
  type Layer,
  type Method,
  type Project,
  type PullKind,
  type SetupField,
  type Status,
} from '@print-studio/journal';

export const FORMAT_LABELS: Record<Format, string> = {
  poster: 'Poster',
  card: 'Card',
  sticker: 'Sticker',
  artPrint: 'Art print',
  zine: 'Zine',
  flyer: 'Flyer',
  booklet: 'Booklet',
  label: 'Label',
};

export const METHOD_LABELS: Record<Method, string> = {
  screen: 'Screen',
  riso: 'Riso',
  stencil: 'Stencil',
  lino: 'Linocut',
  letterpress: 'Letterpress',
};

export const STATUS_LABELS: Record<Status, string> = {
  planned: 'Planned',
  active: 'Active',
  complete: 'Complete',
  archived: 'Archived',
};

export const PULL_KIND_LABELS: Record<PullKind, string> = {
  good: 'Good',
  misprint: 'Misprint',
  proof: 'Proof',
  registrationTest: 'Registration test',
};

export const SETUP_FIELD_LABELS: Record<SetupField, string> = {
  mesh: 'Mesh',
  exposure: 'Exposure',
  squeegee: 'Squeegee',
  drum: 'Drum',
  density: 'Density',
  speed: 'Speed',
  stencilMaterial: 'Stencil material',
  paint: 'Paint',
  pressure: 'Pressure',
  cutAway: 'What was cut away',
  plate: 'Plate',
  packing: 'Packing',
  impression: 'Impression',
};

export function getLayerLabel(project: Pick<Project, 'layers'>, layer: Layer): string {
  return `${getLayerNumber(project, layer.id)} · ${layer.name}`;
}

export function getFormatPluralLabel(format: Format): string {
  return `${FORMAT_LABELS[format]}s`;
}
