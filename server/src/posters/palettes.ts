import type {Mood} from '../catalog/vocabulary.js';
import type {Palette} from './drawing/color.js';

/** `hexColors` lists zenith, sky, horizon, midtone, shadow, light and accent. */
function parsePalette(hexColors: string): Palette {
  const [zenith, sky, horizon, midtone, shadow, light, accent] = hexColors.split(' ');
  return {zenith, sky, horizon, midtone, shadow, light, accent};
}

const PALETTES = {
  // Daylight
  mint: parsePalette('#4fb8b0 #9fdcc0 #eaf5c4 #3f8f6b #10302a #fffbe6 #ff7f5c'),
  azure: parsePalette('#1668c4 #4fb0ea #d2f2f7 #2f78b0 #0d2347 #fffbe8 #ff7a45'),
  lagoon: parsePalette('#087f9c #2fc4c0 #fff0b3 #12888f #07303f #fffce8 #ff6b6b'),
  lemon: parsePalette('#f59e1b #ffcb3d #fff0a6 #d9602b #3d1530 #fffdf0 #12a5a5'),
  candy: parsePalette('#35a7e8 #b9a8ee #ffc2d4 #b24fb0 #35196b #fff6e8 #ffd23f'),
  peach: parsePalette('#ef6f6c #fca582 #ffe3b8 #c4566a #3c1736 #fffaeb #2aa8a0'),
  blush: parsePalette('#e0568f #f79ab4 #ffe0d6 #b8447c #3f1238 #fff8f0 #ffc247'),
  lime: parsePalette('#1fa37a #8fd45e #f6f59a #2f8f5b #0c2f33 #ffffe8 #ff5c8a'),
  lilac: parsePalette('#6a5fd0 #b79cea #ffe0e6 #7a5cb8 #231a4f #fffaf0 #ff8f6b'),
  tangerine: parsePalette('#e8432e #ff8438 #ffd277 #b8303f #33102e #fff8dc #19b5b0'),
  harvest: parsePalette('#3f8f9c #c9cf9a #ffd98a #c47430 #33190f #fffae0 #d9402e'),
  glacier: parsePalette('#24598c #62a6c7 #dcf3f2 #4a7fa3 #12233d #fffcef #ff7059'),
  sage: parsePalette('#5c8a86 #a9c2a8 #f5ebc8 #5f8270 #1a2a2b #fffbea #e0603f'),
  sorbet: parsePalette('#19b5b8 #9fe3d0 #ffe6c7 #e0627a #3a1745 #fffdf2 #ffb627'),
  // Sunset
  dusk: parsePalette('#2a3c94 #a2629e #ffb085 #7f4577 #1e1436 #ffefc2 #ff6f61'),
  orchid: parsePalette('#4a2590 #c74fa3 #ffb0a8 #8f3a86 #24103d #fff0dc #ffc94d'),
  amber: parsePalette('#5c1f17 #c4561f #ffc15e #a34a1f #26100b #fff2c7 #2fb8ab'),
  coast: parsePalette('#14609e #7fa3bd #ffbf8f #3d6a8f #0c2540 #fff3c9 #f2594b'),
  rose: parsePalette('#701a4f #e0486b #ffbb99 #a32a58 #2b0c26 #fff0dc #ffc857'),
  honey: parsePalette('#a8551f #eba23a #ffe6a1 #9c5a2b #2b170f #fffbe6 #c7332b'),
  ember: parsePalette('#2b0f2e #b8282e #ff9d3d #7d1c2e #19091a #ffeeb8 #ffc233'),
  teal: parsePalette('#0a3547 #1f7f85 #ffcb80 #23666e #081c26 #fff1cf #ff6a3d'),
  heather: parsePalette('#37406e #8c83ad #f5cdb8 #625c8c #1a1a30 #fff5e3 #f0826b'),
  moss: parsePalette('#173d33 #5c8a47 #ebdc7a #41692f #0e1d14 #fffad6 #f07a33'),
  flamingo: parsePalette('#1d2a80 #e8508c #ffc46b #8a2f7d #1a1040 #fff6d1 #3fd9d0'),
  // Night
  midnight: parsePalette('#0b1033 #22378f #6f9be8 #263a85 #090c22 #ffe9bd #ffa04d'),
  neon: parsePalette('#170a38 #77178a #ff4fa3 #5c1678 #10071f #d4fcff #35e6f2'),
  aurora: parsePalette('#071a33 #0f6170 #6ff0bd #146366 #06141f #effff0 #ff7ab8'),
  violet: parsePalette('#150d38 #4a2aa3 #b98aff #452b8f #0e0924 #fdeeff #ffb84d'),
  electric: parsePalette('#050f2e #0a4fb8 #3fdcff #0e449c #040a1f #ecfeff #ff4778'),
  lantern: parsePalette('#141c47 #453a7d #f08f66 #47336b #120f2b #ffe7a8 #ffb13d'),
  blood: parsePalette('#17070f #6e0f22 #f0403a #5e0f1e #0d0509 #ffdcc7 #ff9a4d'),
  toxic: parsePalette('#07140f #1c5230 #a6d94a #245228 #060e0a #f3ffc9 #ff8a2b'),
  fog: parsePalette('#0f1d24 #35565e #a9cfc4 #36555a #091114 #f0fff5 #e8483f'),
  steel: parsePalette('#101826 #33496b #9db8d4 #344866 #0a0e17 #f5f9ff #ff5a45'),
  sodium: parsePalette('#14110f #59391a #f0a62e #593a1a #0e0a08 #fff0bd #e8402e'),
  bruise: parsePalette('#140a1f #4d1a52 #d9567a #471a47 #0c0612 #ffe3dc #ffb454'),
  noir: parsePalette('#131318 #45454f #d6d0c2 #4a4852 #0b0b0e #fffaeb #e82f35'),
  abyss: parsePalette('#04141a #0a474d #2bbfab #0c4a4f #030e12 #dcfff5 #ffc53d'),
  pumpkin: parsePalette('#190d2b #5e2447 #ff7f2a #4f1f3d #0f0717 #ffecb3 #a6e83f'),
};

type PaletteName = keyof typeof PALETTES;

// prettier-ignore
const PALETTE_NAMES_BY_MOOD: Record<Mood, PaletteName[]> = {
  cozy: [
    'mint', 'peach', 'harvest', 'dusk', 'honey', 'lantern', 'lilac', 'sage', 'coast',
    'sorbet', 'blush', 'lagoon', 'lemon', 'candy', 'midnight', 'flamingo', 'teal',
  ],
  funny: [
    'lemon', 'candy', 'lime', 'tangerine', 'sorbet', 'azure', 'lagoon', 'blush', 'flamingo',
    'peach', 'mint', 'lilac', 'orchid', 'harvest', 'dusk', 'violet', 'teal', 'neon',
  ],
  romantic: [
    'rose', 'orchid', 'blush', 'peach', 'dusk', 'lilac', 'flamingo', 'coast', 'lantern',
    'sorbet', 'honey', 'midnight', 'candy', 'heather',
  ],
  thrilling: [
    'ember', 'teal', 'electric', 'neon', 'steel', 'amber', 'sodium', 'abyss', 'tangerine',
    'midnight', 'blood', 'flamingo', 'moss', 'glacier',
  ],
  scary: [
    'blood', 'toxic', 'fog', 'pumpkin', 'bruise', 'abyss', 'noir', 'sodium', 'steel',
    'ember', 'violet', 'midnight',
  ],
  dark: [
    'noir', 'steel', 'sodium', 'blood', 'fog', 'bruise', 'abyss', 'ember', 'teal',
    'amber', 'midnight', 'moss', 'heather',
  ],
  'mind-bending': [
    'violet', 'electric', 'neon', 'aurora', 'abyss', 'flamingo', 'glacier', 'midnight', 'ember',
    'orchid', 'toxic', 'noir', 'teal',
  ],
  emotional: [
    'heather', 'coast', 'dusk', 'glacier', 'midnight', 'honey', 'rose', 'sage', 'lantern',
    'teal', 'lilac', 'peach', 'harvest', 'orchid',
  ],
  adventurous: [
    'lagoon', 'amber', 'azure', 'moss', 'coast', 'aurora', 'tangerine', 'harvest', 'teal',
    'midnight', 'mint', 'flamingo', 'violet', 'dusk',
  ],
  inspiring: [
    'honey', 'azure', 'coast', 'lemon', 'harvest', 'glacier', 'tangerine', 'dusk', 'teal',
    'lagoon', 'amber', 'flamingo', 'mint', 'midnight', 'lantern',
  ],
  quirky: [
    'sorbet', 'lime', 'blush', 'lemon', 'lilac', 'mint', 'candy', 'harvest', 'neon',
    'tangerine', 'pumpkin', 'peach', 'aurora', 'sage', 'violet', 'flamingo',
  ],
  thoughtful: [
    'glacier', 'sage', 'heather', 'midnight', 'teal', 'coast', 'fog', 'honey', 'aurora',
    'moss', 'steel', 'dusk', 'amber', 'harvest',
  ],
};

export function listMoodPalettes(mood: Mood): Palette[] {
  return PALETTE_NAMES_BY_MOOD[mood].map(name => PALETTES[name]);
}
