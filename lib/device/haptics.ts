export type HapticFeedback = 'light' | 'medium' | 'success' | 'selection';

export type PlayHaptic = (feedback: HapticFeedback) => void;
