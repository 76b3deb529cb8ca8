import { z } from 'zod';

import { paperColourSchema } from '@/lib/contacts/paper-colour';

export const MEMO_TEXT_MAX_LENGTH = 500;

export const memoSchema = z.object({
  id: z.string().min(1),
  text: z.string().min(1).max(MEMO_TEXT_MAX_LENGTH),
  colour: paperColourSchema,
  contactId: z.string().optional(),
  done: z.boolean(),
  doneAt: z.string().optional(),
  createdAt: z.string(),
  updatedAt: z.string(),
});

export type Memo = z.infer<typeof memoSchema>;
