import { useState } from 'react';
import { useDebounce } from 'use-debounce';

const SEARCH_DEBOUNCE_MS = 150;

/** `text` follows each keystroke. `query` follows after the debounce, or at once when cleared. */
export function useSearchQuery() {
  const [text, setText] = useState('');
  const [debouncedText] = useDebounce(text, SEARCH_DEBOUNCE_MS);
  return {
    text,
    setText,
    query: text.trim() === '' ? '' : debouncedText.trim(),
  };
}

export type SearchQuery = ReturnType<typeof useSearchQuery>;
