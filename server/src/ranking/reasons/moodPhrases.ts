import type {Mood} from '../../catalog/vocabulary.js';

/** Each phrase is at most 44 characters, so that it fits beside the longest premise. */
export interface MoodPhrases {
  adjective: string;
  /** Completes "94 minutes of ...". */
  noun: string;
  /** Completes "Funny, with ...", when the mood is the title's second one. */
  accent: string;
  /** Follow a colon. By the title's energy: 1 and 2, then 3, then 4 and 5. */
  payoffs: [calm: string[], steady: string[], lively: string[]];
  questions: string[];
  verdicts: string[];
  /** Complete "For ...". */
  occasions: string[];
  /** Editorial tags that complete "The ... kind of funny". */
  tones: string[];
}

export const MOOD_PHRASES: Record<Mood, MoodPhrases> = {
  cozy: {
    adjective: 'cozy',
    noun: 'comfort',
    accent: 'a warm heart',
    payoffs: [
      [
        'low effort, high comfort',
        'unhurried and all warmth',
        'the kind that unknots your shoulders',
      ],
      ['easy company with a spring in its step', 'warm without being sleepy'],
      ['comfort with plenty of bounce', 'big-hearted and wide awake'],
    ],
    questions: ['Need a hug?', 'Long day?', 'Blanket ready?'],
    verdicts: [
      'You’ll go to bed smiling',
      'Best with a blanket and something hot',
      'It leaves you warmer than it found you',
    ],
    occasions: ['a snug night in', 'when you want something kind', 'a sofa-and-socks evening'],
    tones: ['whimsical', 'nostalgic', 'witty', 'bittersweet', 'silly', 'musical'],
  },
  funny: {
    adjective: 'funny',
    noun: 'laughs',
    accent: 'real laughs',
    payoffs: [
      ['easy laughs at an easy pace', 'laughs you can stay horizontal for'],
      ['steady laughs, no homework', 'the jokes keep landing'],
      ['jokes at full speed', 'loud, quick and very funny'],
    ],
    questions: ['Need a laugh?', 'Had enough of serious?', 'Want to laugh out loud?'],
    verdicts: [
      'You’ll be quoting it tomorrow',
      'Good luck keeping a straight face',
      'Don’t sip your drink at the wrong moment',
    ],
    occasions: ['a proper laugh', 'when only comedy will do', 'laughing off the day'],
    tones: ['deadpan', 'absurd', 'witty', 'raunchy', 'slapstick', 'silly', 'campy'],
  },
  romantic: {
    adjective: 'romantic',
    noun: 'romance',
    accent: 'a love story in it',
    payoffs: [
      ['romance that takes its time', 'a quiet one to swoon over'],
      ['sparks at just the right pace', 'a love story that carries you along'],
      ['romance with its pulse racing', 'love at full tilt'],
    ],
    questions: ['In the mood for love?', 'Want butterflies?', 'Ready to swoon?'],
    verdicts: [
      'You’ll fall a little in love too',
      'The chemistry does the rest',
      'Your heart won’t stay out of it',
    ],
    occasions: ['the hopeless romantic', 'a candlelit evening', 'when you want a love story'],
    tones: ['bittersweet', 'witty', 'feel-good', 'nostalgic', 'whimsical', 'melancholy', 'epic'],
  },
  thrilling: {
    adjective: 'thrilling',
    noun: 'suspense',
    accent: 'real suspense',
    payoffs: [
      ['quiet tension that keeps tightening', 'suspense on a slow fuse'],
      ['a steady grip that doesn’t let go', 'tension that builds and builds'],
      ['all pulse, no pause', 'adrenaline from the start'],
    ],
    questions: ['Want your pulse up?', 'Nails to spare?', 'Up for some suspense?'],
    verdicts: [
      'You’ll forget to check your phone',
      'You’ll only need the edge of the seat',
      'Remember to breathe',
    ],
    occasions: ['a white-knuckle night', 'when you want to be gripped', 'a shot of suspense'],
    tones: ['claustrophobic', 'psychological', 'gritty', 'stylish', 'action-packed', 'atmospheric'],
  },
  scary: {
    adjective: 'scary',
    noun: 'scares',
    accent: 'some real chills',
    payoffs: [
      ['dread that creeps up slowly', 'quiet, patient and unnerving'],
      ['the fear builds scene by scene', 'dread with a steady pulse'],
      ['scares with no time to recover', 'full-throttle fright'],
    ],
    questions: ['Feeling brave?', 'Lights off?', 'Didn’t need the sleep?'],
    verdicts: [
      'You may want the hall light on',
      'Keep a cushion to hide behind',
      'Every creak at home will sound different',
    ],
    occasions: ['a proper fright', 'watching through your fingers', 'a night of goosebumps'],
    tones: ['claustrophobic', 'psychological', 'supernatural', 'gory', 'atmospheric', 'campy'],
  },
  dark: {
    adjective: 'dark',
    noun: 'darkness',
    accent: 'a dark streak',
    payoffs: [
      ['a slow walk into the dark', 'quiet, heavy and hard to shake'],
      ['grim, and it keeps pulling you in', 'a steady descent'],
      ['dark and relentless', 'pitch black at full speed'],
    ],
    questions: ['Want it dark?', 'No sugar tonight?', 'Ready for the deep end?'],
    verdicts: [
      'It pulls no punches',
      'It gets under your skin and stays',
      'Don’t come looking for comfort',
    ],
    occasions: ['a walk on the dark side', 'when cheerful won’t do', 'a night in the shadows'],
    tones: [
      'gritty',
      'psychological',
      'stylish',
      'surreal',
      'atmospheric',
      'violent',
      'disturbing',
    ],
  },
  'mind-bending': {
    adjective: 'mind-bending',
    noun: 'intrigue',
    accent: 'a puzzle inside',
    payoffs: [
      ['a puzzle to sink into slowly', 'it bends your mind without hurrying'],
      ['keeps you guessing at a steady clip', 'a puzzle that keeps shifting'],
      ['a brain-twister at full speed', 'your head will race to keep up'],
    ],
    questions: ['Want your brain in knots?', 'Up for a puzzle?', 'Sure you know what’s real?'],
    verdicts: [
      'You’ll have theories by the end',
      'Put the phone down for this puzzle',
      'You’ll want to go back and check',
    ],
    occasions: ['a proper head trip', 'when you want to be kept guessing', 'a mental workout'],
    tones: ['surreal', 'philosophical', 'psychological', 'nonlinear', 'stylish', 'creepy'],
  },
  emotional: {
    adjective: 'emotional',
    noun: 'big feelings',
    accent: 'a lump in the throat',
    payoffs: [
      ['quiet, and it goes straight to the heart', 'a slow, deep ache'],
      ['it sweeps you up, then gets you', 'feelings that build and build'],
      ['big feelings at full volume', 'intense, and it hits hard'],
    ],
    questions: ['Need a good cry?', 'Tissues handy?', 'Want to feel something?'],
    verdicts: [
      'Expect a lump in your throat',
      'It earns every tear',
      'Your heart will need a minute after',
    ],
    occasions: ['a good cry', 'when you want to feel it all', 'a night with your guard down'],
    tones: ['bittersweet', 'melancholy', 'nostalgic', 'feel-good', 'epic'],
  },
  adventurous: {
    adjective: 'adventurous',
    noun: 'adventure',
    accent: 'a sense of adventure',
    payoffs: [
      ['an adventure that takes the scenic route', 'far horizons at a gentle pace'],
      ['a journey that sweeps you along', 'adventure with room to breathe'],
      ['adventure at full gallop', 'a big ride that barely stops'],
    ],
    questions: ['Need to get away?', 'Up for an adventure?', 'Feeling restless?'],
    verdicts: [
      'It takes you a long way from the sofa',
      'An adventure with no packing required',
      'You’ll want to go along for the ride',
    ],
    occasions: ['a great escape', 'when the sofa feels too small', 'a night of adventure'],
    tones: ['epic', 'whimsical', 'action-packed', 'witty', 'nostalgic', 'visually stunning'],
  },
  inspiring: {
    adjective: 'inspiring',
    noun: 'uplift',
    accent: 'a real lift',
    payoffs: [
      ['quiet courage that lifts you', 'a gentle lift for the spirit'],
      ['hope that builds as it goes', 'a steady climb that takes you with it'],
      ['rousing enough to get you off the sofa', 'all heart and momentum'],
    ],
    questions: ['Need a lift?', 'Short on hope?', 'Want someone to root for?'],
    verdicts: [
      'You’ll stand a little taller after',
      'It makes tomorrow look doable',
      'It’s hard not to cheer',
    ],
    occasions: ['a dose of courage', 'when you need a push', 'some faith in people'],
    tones: ['feel-good', 'bittersweet', 'epic', 'gritty', 'witty'],
  },
  quirky: {
    adjective: 'quirky',
    noun: 'oddball charm',
    accent: 'an oddball streak',
    payoffs: [
      ['gently, happily odd', 'offbeat and in no hurry'],
      ['it skips along to its own beat', 'just the right amount of odd'],
      ['weirdness at full speed', 'gleefully off the rails'],
    ],
    questions: ['Bored of normal?', 'Feel like something odd?', 'Want it offbeat?'],
    verdicts: [
      'Have fun explaining this one to friends',
      'There’s nothing else quite like it',
      'It’s odd in all the right ways',
    ],
    occasions: ['your inner oddball', 'when normal won’t do', 'a step off the beaten path'],
    tones: ['deadpan', 'whimsical', 'surreal', 'absurd', 'bittersweet', 'stylish', 'campy'],
  },
  thoughtful: {
    adjective: 'thoughtful',
    noun: 'food for thought',
    accent: 'plenty to think about',
    payoffs: [
      ['quiet, with room to think', 'slow down and let it sink in'],
      ['big questions that never drag', 'ideas with a story to carry them'],
      ['big ideas at a fast clip', 'it makes you think on your feet'],
    ],
    questions: ['Want something to chew on?', 'In a reflective mood?', 'Up for big questions?'],
    verdicts: [
      'You’ll still be thinking about it tomorrow',
      'Leave time to talk about it after',
      'It asks questions worth sitting with',
    ],
    occasions: ['a night of big questions', 'when you want some depth', 'mulling over afterwards'],
    tones: ['philosophical', 'melancholy', 'bittersweet', 'surreal', 'witty', 'atmospheric'],
  },
};
