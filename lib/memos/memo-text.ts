import { MEMO_TEXT_MAX_LENGTH } from '@/lib/memos/memo-schema';
import { sanitizeText } from '@/lib/text/sanitize-text';

export function sanitizeMemoText(text: string): string {
  return sanitizeText(text, {
    maxLength: MEMO_TEXT_MAX_LENGTH,
    isMultiline: true,
  });
}
