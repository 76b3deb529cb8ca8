import type { Size } from '@/lib/board/geometry';
import {
  DEFAULT_SETTINGS,
  type Settings,
} from '@/lib/settings/settings-schema';
import type { Records } from '@/lib/state/record-changes';
import type { Toast } from '@/lib/state/toasts';
import type { UndoEntry } from '@/lib/state/undo';

export interface ApplicationState extends Records {
  settings: Settings;
  loadStatus: 'loading' | 'ready' | 'failed' | 'unsupported-format';
  /** Stored records that failed validation and are left out of this state. */
  invalidRecordCount: number;
  saveStatus: 'saved' | 'saving' | 'failed';
  toasts: readonly Toast[];
  /** The entries that the Board's Undo button reverts, oldest first. */
  undoHistory: readonly UndoEntry[];
  /** Changes identity only when the local calendar day changes. */
  today: Date;
  /** Size of the Board's cork area, in screen points. */
  viewportSize: Size;
  /** The card that the Board is to pulse the next time it is in view. */
  pulsedContactId: string | undefined;
}

/** The part of the state that belongs to the user's data, with no data in it. */
export const EMPTY_DATA = {
  contacts: new Map(),
  labels: new Map(),
  contactLabels: new Map(),
  memos: new Map(),
  settings: DEFAULT_SETTINGS,
  invalidRecordCount: 0,
  toasts: [],
  undoHistory: [],
  pulsedContactId: undefined,
} satisfies Partial<ApplicationState>;

export function createInitialState(today: Date): ApplicationState {
  return {
    ...EMPTY_DATA,
    loadStatus: 'loading',
    saveStatus: 'saved',
    today,
    // Replaced by the measured size at the Board's first layout.
    viewportSize: { width: 366, height: 640 },
  };
}
