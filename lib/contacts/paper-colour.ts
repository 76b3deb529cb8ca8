import { z } from 'zod';

export const PAPER_COLOURS = [
  'yellow',
  'coral',
  'mint',
  'sky',
  'lilac',
] as const;

export const paperColourSchema = z.enum(PAPER_COLOURS);

export type PaperColour = z.infer<typeof paperColourSchema>;

/** Returns the colour at `index` in the repeating five-colour sequence. */
export function getPaperColourByIndex(index: number): PaperColour {
  return PAPER_COLOURS[index % PAPER_COLOURS.length] ?? PAPER_COLOURS[0];
}
