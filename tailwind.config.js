import nativewindPreset from 'nativewind/preset';

import { colors, radii } from './src/theme';

export default {
  content: { relative: true, files: ['./src/**/*.tsx'] },
  presets: [nativewindPreset],
  darkMode: 'class',
  theme: { extend: { colors, borderRadius: radii } },
};
