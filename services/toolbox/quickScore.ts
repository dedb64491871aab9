import { BLANK_COUNTER, countersSchema } from '@game-night/core';

import { KeptValue } from './KeptValue';

export const quickScore = new KeptValue('toolbox.quickScore', countersSchema, [BLANK_COUNTER, BLANK_COUNTER]);
