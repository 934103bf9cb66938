import type { ProjectFormValues, SetupNotes, SheetPlan } from '@print-studio/journal';

export interface SampleLayer {
  name: string;
  /** The name of a sample recipe, or a hex colour. */
  ink: string;
  setupNotes?: SetupNotes;
  goodCount?: number;
  misprintCount?: number;
}

export interface SampleProject {
  form: Partial<ProjectFormValues>;
  /** Relative to today. */
  printDayOffset: number;
  layers: SampleLayer[];
  outcome?: 'drying' | 'complete' | 'archived';
  sheetPlan?: SheetPlan;
  nextTimeNote?: string;
}

export const SAMPLE_PROJECTS: SampleProject[] = [
  {
    form: {
      title: 'Open studio flyer',
      format: 'flyer',
      method: 'riso',
      targetEdition: '100',
      paperStock: 'Recycled 120 gsm',
    },
    printDayOffset: -140,
    layers: [{ name: 'Type', ink: '#00A95C', goodCount: 104, misprintCount: 6 }],
    outcome: 'archived',
  },
  {
    form: {
      title: 'Fern greeting cards',
      format: 'card',
      method: 'letterpress',
      targetEdition: '150',
      paperStock: 'Cotton 600 gsm',
      tagNames: ['Market'],
      repeatWorthy: true,
    },
    printDayOffset: -64,
    layers: [
      {
        name: 'Fronds',
        ink: '#5B8A3C',
        setupNotes: { plate: 'Polymer', impression: 'Deep' },
        goodCount: 163,
        misprintCount: 7,
      },
      {
        name: 'Greeting',
        ink: 'Key navy',
        setupNotes: { impression: 'Kiss' },
        goodCount: 158,
        misprintCount: 5,
      },
    ],
    outcome: 'complete',
    nextTimeNote: 'Score before printing the greeting.',
  },
  {
    form: {
      title: 'Moth stickers',
      format: 'sticker',
      method: 'stencil',
      targetEdition: '10',
      paperStock: 'Matt vinyl',
      tagNames: ['Market', 'Wildlife'],
    },
    printDayOffset: -36,
    layers: [
      {
        name: 'Wings',
        ink: 'Buoy coral',
        setupNotes: { stencilMaterial: '125 micron film' },
        goodCount: 13,
        misprintCount: 1,
      },
      { name: 'Body', ink: 'Key navy', goodCount: 12, misprintCount: 1 },
    ],
    outcome: 'complete',
    sheetPlan: { artistProofs: 0, lossPercent: 10, setupSheets: 2, pieceCount: 120, piecesPerSheet: 12 },
  },
  {
    form: {
      title: 'Heron at dusk',
      format: 'artPrint',
      method: 'lino',
      targetEdition: '25',
      paperStock: 'Kozo 70 gsm',
      series: 'Coast',
      tagNames: ['Wildlife'],
      repeatWorthy: true,
    },
    printDayOffset: -19,
    layers: [
      {
        name: 'Sky',
        ink: '#E8D9A0',
        setupNotes: { cutAway: 'Moon and highlights' },
        goodCount: 29,
        misprintCount: 1,
      },
      {
        name: 'Reeds',
        ink: '#5B8A3C',
        setupNotes: { cutAway: 'All of the sky' },
        goodCount: 27,
        misprintCount: 2,
      },
      { name: 'Heron', ink: 'Key navy', goodCount: 25, misprintCount: 2 },
    ],
    outcome: 'complete',
  },
  {
    form: {
      title: 'Honey labels',
      format: 'label',
      method: 'letterpress',
      targetEdition: '200',
      paperStock: 'Gummed laid 100 gsm',
      tagNames: ['Market'],
    },
    printDayOffset: -2,
    layers: [
      { name: 'Comb', ink: 'Butter yellow' },
      { name: 'Type', ink: 'Key navy' },
    ],
  },
  {
    form: {
      title: 'Night Bus zine',
      format: 'zine',
      method: 'riso',
      targetEdition: '50',
      paperStock: 'Recycled 120 gsm',
      notes: 'Leave the pink overnight before the second pass.',
    },
    printDayOffset: 1,
    layers: [
      { name: 'Fluorescent Pink', ink: '#FF48B0' },
      { name: 'Blue', ink: '#0078BF' },
    ],
  },
  {
    form: {
      title: 'Harbour poster',
      format: 'poster',
      method: 'screen',
      targetEdition: '30',
      paperStock: 'Cotton rag 300 gsm',
      series: 'Coast',
      tagNames: ['Exhibition'],
    },
    printDayOffset: 6,
    layers: [
      { name: 'Sun', ink: 'Butter yellow', setupNotes: { mesh: '90T' }, goodCount: 38, misprintCount: 2 },
      { name: 'Hulls', ink: 'Buoy coral', setupNotes: { mesh: '90T' }, goodCount: 36, misprintCount: 2 },
      { name: 'Water', ink: 'Harbour teal', setupNotes: { mesh: '90T' }, goodCount: 35, misprintCount: 1 },
      { name: 'Navy', ink: 'Key navy', setupNotes: { mesh: '120T' }, goodCount: 18, misprintCount: 1 },
    ],
    outcome: 'drying',
    sheetPlan: { artistProofs: 3, lossPercent: 3, setupSheets: 3 },
  },
];
