export type SectionRow =
  | { type: 'section'; key: string; letter: string; sectionIndex: number }
  | { type: 'contact'; key: string; id: string; sectionIndex: number };

export interface Section {
  letter: string;
  /** The index in `rows` of the section's header. */
  rowIndex: number;
}

/** Flattens sorted `entries` into list rows, with a header row before each section. */
export function createSectionRows(
  entries: readonly { id: string; section: string }[],
): { rows: SectionRow[]; sections: Section[] } {
  const rows: SectionRow[] = [];
  const sections: Section[] = [];
  let sectionIndex = -1;
  for (const { id, section: letter } of entries) {
    if (sections[sectionIndex]?.letter !== letter) {
      sectionIndex += 1;
      sections.push({ letter, rowIndex: rows.length });
      rows.push({
        type: 'section',
        key: `section:${letter}`,
        letter,
        sectionIndex,
      });
    }
    rows.push({ type: 'contact', key: id, id, sectionIndex });
  }
  return { rows, sections };
}
