import { clsx } from 'clsx';

/** Looks up each truthy name in `styleSheet`: `joinStyles(styles, 'chip', isSelected && 'selected')`. */
export function joinStyles<Styles, Name extends keyof Styles & string>(
  styleSheet: Styles,
  ...names: (Name | false | undefined)[]
): Styles[Name][] {
  return clsx(names)
    .split(' ')
    .map((name) => styleSheet[name as Name]);
}
