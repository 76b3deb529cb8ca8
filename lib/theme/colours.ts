import type { TapeColour } from '@/lib/labels/label-schema';

export const LIGHT_COLOURS = {
  background: '#F6F0E4',
  surface: '#FFFDF7',
  text: '#2A2622',
  textMuted: '#6B6258',
  border: '#E4DAC7',
  /** The outline of a check box or the track of a switch: 3:1 against `surface`. */
  controlOutline: '#8C8174',
  primary: '#4A57A8',
  onPrimary: '#FFFFFF',
  selectedBackground: '#E2E4F6',
  error: '#B9301F',
  onError: '#FFFFFF',
  warning: '#8A5A00',
  warningBackground: '#FBEBC0',
  success: '#1F5B3C',
  successBackground: '#DCEBDD',
  ruleLine: '#CFE0EE',
  marginLine: '#EFA9A0',
  toast: '#2A2622',
  onToast: '#F5EFE4',
  toastAction: '#B9C1F7',
  pressedOverlay: 'rgba(42, 38, 34, 0.08)',
  scrim: 'rgba(24, 13, 4, 0.55)',
  textureOverlay: 'transparent',
};

export type Colours = typeof LIGHT_COLOURS;

export const DARK_COLOURS: Colours = {
  background: '#1C1916',
  surface: '#2A2622',
  text: '#F5EFE4',
  textMuted: '#B0A697',
  border: '#3E3831',
  controlOutline: '#8F8577',
  primary: '#A9B3F2',
  onPrimary: '#171827',
  selectedBackground: '#34375A',
  error: '#FF8D7E',
  onError: '#2B0A05',
  warning: '#F2C66B',
  warningBackground: '#453819',
  success: '#A6E0BE',
  successBackground: '#24402F',
  ruleLine: '#3A4149',
  marginLine: '#7A4A45',
  toast: '#F5EFE4',
  onToast: '#2A2622',
  toastAction: '#4A57A8',
  pressedOverlay: 'rgba(245, 239, 228, 0.1)',
  scrim: 'rgba(8, 4, 0, 0.66)',
  textureOverlay: 'rgba(20, 10, 2, 0.63)',
};

/** Colours of paper, wood and cork, and of what is on them. The same in both themes. */
export const MATERIAL_COLOURS = {
  onPaper: '#2A2622',
  onPaperMuted: '#4A433B',
  paperControl: 'rgba(255, 253, 247, 0.6)',
  paperEdge: 'rgba(74, 48, 16, 0.14)',
  whitePaper: '#FFFDF7',
  highlight: '#F9E27D',
  wood: '#6B4023',
  onWood: '#FFF6E3',
  onWoodMuted: '#F3DFC0',
  woodControl: 'rgba(28, 13, 3, 0.38)',
  woodControlBorder: 'rgba(255, 236, 205, 0.12)',
  cork: '#C6955A',
  minimap: 'rgba(52, 29, 12, 0.88)',
  sheetBackdrop: '#2B190D',
  pinOutline: '#A32A17',
  gloss: '#FFFFFF',
  shadow: '#2B1604',
};

interface PaperPalette {
  /** The name that users see and hear. */
  title: string;
  /** The two ends of the paper's gradient. Tape and swatches use `bottom`. */
  top: string;
  bottom: string;
  /** Pin and outline. */
  accent: string;
}

export const PAPER_PALETTES: Record<TapeColour, PaperPalette> = {
  yellow: {
    title: 'Butter yellow',
    top: '#FCE9A0',
    bottom: '#F7DC7C',
    accent: '#C99700',
  },
  coral: {
    title: 'Coral',
    top: '#FFBFAE',
    bottom: '#FCA791',
    accent: '#D9492F',
  },
  mint: { title: 'Mint', top: '#C3EDD3', bottom: '#A6E0BE', accent: '#23905C' },
  sky: { title: 'Sky', top: '#C1E2F8', bottom: '#A3D2F2', accent: '#2C7FC0' },
  lilac: {
    title: 'Lilac',
    top: '#DFD0F7',
    bottom: '#CDB8F0',
    accent: '#7A55C7',
  },
  kraft: {
    title: 'Kraft',
    top: '#CFAB7A',
    bottom: '#CFAB7A',
    accent: '#8A6232',
  },
  grey: { title: 'Grey', top: '#C6C3BD', bottom: '#C6C3BD', accent: '#6B6862' },
};
