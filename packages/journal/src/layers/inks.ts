import type { InkMix, Layer, Project } from '../schema';

/** The layer fields that describe its ink. Every key is present, so spreading one replaces another. */
export interface LayerInk {
  colorHex: string;
  inkMixId: Layer['inkMixId'];
  inkName: Layer['inkName'];
  noInk: Layer['noInk'];
}

/** A blind pass. The format requires a colour on every layer, so it stores white. */
export const NO_INK: LayerInk = { ...createColorInk('#FFFFFF'), noInk: true };

export function createColorInk(colorHex: string, inkName?: string): LayerInk {
  return { colorHex, inkName, inkMixId: undefined, noInk: undefined };
}

/** Links `recipe` and copies its colour. */
export function createRecipeInk(recipe: Pick<InkMix, 'id' | 'colorHex'>): LayerInk {
  return { ...createColorInk(recipe.colorHex), inkMixId: recipe.id };
}

/** Lists the distinct colours of the newest projects' layers. */
export function listRecentInks(projects: readonly Project[], limit: number): LayerInk[] {
  const inksByColor = new Map<string, LayerInk>();
  for (const project of [...projects].reverse()) {
    for (const { colorHex, inkName, noInk } of [...project.layers].reverse()) {
      if (!noInk && !inksByColor.has(colorHex)) inksByColor.set(colorHex, createColorInk(colorHex, inkName));
    }
    if (inksByColor.size >= limit) break;
  }
  return [...inksByColor.values()].slice(0, limit);
}
