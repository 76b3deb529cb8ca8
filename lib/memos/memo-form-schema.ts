import { z } from 'zod';

import { MEMO_TEXT_MAX_LENGTH, memoSchema } from '@/lib/memos/memo-schema';
import { sanitizeText } from '@/lib/text/sanitize-text';

export const memoFormSchema = z.object({
  text: z
    .string()
    .overwrite((text) =>
      sanitizeText(text, {
        maxLength: MEMO_TEXT_MAX_LENGTH,
        isMultiline: true,
      }),
    )
    .min(1, 'Write something on the memo first'),
  colour: memoSchema.shape.colour,
  // react-hook-form replaces undefined with the default value, so null means unlinked.
  contactId: z.string().nullable(),
});

export type MemoFormValues = z.infer<typeof memoFormSchema>;
