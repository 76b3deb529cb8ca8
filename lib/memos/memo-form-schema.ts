import { z } from 'zod';

import { memoSchema } from '@/lib/memos/memo-schema';
import { sanitizeMemoText } from '@/lib/memos/memo-text';

export const memoFormSchema = z.object({
  text: z
    .string()
    .overwrite(sanitizeMemoText)
    .min(1, 'Write something on the memo first'),
  colour: memoSchema.shape.colour,
  // react-hook-form replaces undefined with the default value, so null means unlinked.
  contactId: z.string().nullable(),
});

export type MemoFormValues = z.infer<typeof memoFormSchema>;
