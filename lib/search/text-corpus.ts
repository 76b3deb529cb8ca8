/** A normalized query never contains it, so no match spans two fields or records. */
export const TEXT_SEPARATOR = '\n';

/**
 * Many texts joined into one string. Without a JIT, one `indexOf` call for each match
 * is much faster than one `includes` call for each text.
 */
export interface TextCorpus {
  joinedText: string;
  /** For each text, the offset in `joinedText` just after its separator. */
  endOffsets: number[];
}

export function createTextCorpus(texts: readonly string[]): TextCorpus {
  let endOffset = 0;
  return {
    joinedText: texts.join(TEXT_SEPARATOR),
    endOffsets: texts.map((text) => {
      endOffset += text.length + TEXT_SEPARATOR.length;
      return endOffset;
    }),
  };
}

/** Returns the ascending indices of the texts that contain `substring`. */
export function findTextIndices(
  { joinedText, endOffsets }: TextCorpus,
  substring: string,
): number[] {
  const indices: number[] = [];
  let matchOffset = joinedText.indexOf(substring);
  for (let index = 0; matchOffset >= 0; index += 1) {
    while ((endOffsets[index] as number) <= matchOffset) index += 1;
    indices.push(index);
    matchOffset = joinedText.indexOf(substring, endOffsets[index]);
  }
  return indices;
}
