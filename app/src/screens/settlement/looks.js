import { verdictOf } from '@fuel-station/core/settlement/record.js';

export const STATE_LOOKS = {
  nothingToSettle: { tone: 'neutral', icon: 'remove-circle-outline' },
  notStarted: { tone: 'warning', icon: 'ellipse-outline' },
  counting: { tone: 'accent', icon: 'calculator-outline' },
  posted: { tone: 'good', icon: 'checkmark-circle' },
  needsRevision: { tone: 'bad', icon: 'alert-circle' },
};

const VERDICT_TONES = { shortage: 'bad', balanced: 'good', surplus: 'warning' };

export const toneOf = (difference) => VERDICT_TONES[verdictOf(difference)];
