export const SCREEN_MARGIN = 16;
export const MIN_TOUCH_SIZE = 44;
/** For a panel or a banner inside a screen. */
export const PANEL_RADIUS = 16;
/** For a dialog, a menu or a drawer above a screen. */
export const OVERLAY_RADIUS = 20;
export const PILL_RADIUS = 999;

/** A square of the minimum touch size that centres its content. */
export const TOUCH_TARGET_STYLE = {
  width: MIN_TOUCH_SIZE,
  height: MIN_TOUCH_SIZE,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

export const PRESSED_OPACITY = 0.72;
export const DISABLED_OPACITY = 0.4;

export const SHADOWS = {
  /** A contact shadow and a soft drop shadow. */
  paper: '0 1px 1px rgba(43, 22, 4, 0.3), 0 5px 9px rgba(43, 22, 4, 0.24)',
  draggedPaper: '4px 18px 22px rgba(43, 22, 4, 0.45)',
  row: '0 1px 2px rgba(43, 22, 4, 0.16)',
  drawer: '0 -2px 12px rgba(43, 22, 4, 0.14)',
  floating: '0 6px 20px rgba(24, 12, 2, 0.3)',
  frame:
    'inset 0 0 0 1px rgba(43, 22, 4, 0.7), inset 0 3px 10px rgba(43, 22, 4, 0.6)',
};
