import { z } from 'zod';

export const settingsSchema = z.object({
  boardScale: z.number(),
  /** Displacement of the canvas centre from the viewport centre, in screen points. */
  boardOffsetX: z.number(),
  boardOffsetY: z.number(),
  maxZ: z.int().min(0),
  isBoardLocked: z.boolean().default(false),
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
});

export type Settings = z.infer<typeof settingsSchema>;

export type AppearancePreference = Settings['appearance'];

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({
  boardScale: 0.9,
  boardOffsetX: 0,
  boardOffsetY: 0,
  maxZ: 0,
});
