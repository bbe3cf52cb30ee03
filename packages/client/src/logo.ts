import { palettes } from './theme.ts';

/** One send that branches into three, on a 96 square. */
export const logoMark = (color: string) =>
  `<g fill="${color}"><circle cx="26" cy="48" r="9"/><circle cx="71" cy="26" r="6.5"/><circle cx="71" cy="48" r="6.5"/><circle cx="71" cy="70" r="6.5"/></g>` +
  `<path d="M26 48H71M32 48C52 48 46 26 66 26M32 48C52 48 46 70 66 70" fill="none" stroke="${color}" stroke-width="5" stroke-linecap="round"/>`;

export const logoSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96"><rect width="96" height="96" rx="24" fill="${palettes.light.accent}"/>${logoMark(palettes.light.onAccent)}</svg>`;
