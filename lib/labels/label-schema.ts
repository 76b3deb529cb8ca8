import { z } from 'zod';

import { PAPER_COLOURS } from '@/lib/contacts/paper-colour';

export const LABEL_NAME_MAX_LENGTH = 30;

export const TAPE_COLOURS = [...PAPER_COLOURS, 'kraft', 'grey'] as const;

export const labelSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1).max(LABEL_NAME_MAX_LENGTH),
  tapeColour: z.enum(TAPE_COLOURS),
  order: z.int(),
  createdAt: z.string(),
});

export type Label = z.infer<typeof labelSchema>;

export type TapeColour = Label['tapeColour'];

export const contactLabelSchema = z.object({
  contactId: z.string().min(1),
  labelId: z.string().min(1),
});

export type ContactLabel = z.infer<typeof contactLabelSchema>;

export function getContactLabelId({
  contactId,
  labelId,
}: ContactLabel): string {
  return `${contactId}:${labelId}`;
}
