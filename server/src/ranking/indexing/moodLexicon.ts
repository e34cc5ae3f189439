import type {Genre, Mood} from '../../catalog/vocabulary.js';

interface MoodLexiconEntry {
  /** The best substitute when no title has the mood. */
  nearestMood: Mood;
  /** Log-odds that a genre adds to the mood, before the classifier is fitted. */
  genreWeights: Partial<Record<Genre, number>>;
  /** Comma-separated editorial tags that describe the mood itself, not merely its usual subjects. */
  tags: string;
  /** Space-separated words that suggest the mood in a synopsis or keyword. They are stemmed. */
  words: string;
}

export const MOOD_LEXICON: Record<Mood, MoodLexiconEntry> = {
  cozy: {
    nearestMood: 'funny',
    genreWeights: {
      Family: 1.5,
      Comedy: 0.8,
      Romance: 0.6,
      Horror: -3,
      Thriller: -2,
      War: -2,
      Crime: -1,
      Action: -0.7,
    },
    tags: 'feel-good,whimsical,christmas,found family,romcom,slice of life,friendship,family,talking animals',
    words:
      'heartwarming cozy cosy charming sweet cute adorable gentle wholesome lovable kindness delightful christmas holiday santa bakery baking baker cafe bookshop cottage village garden picnic puppy kitten pet grandmother grandpa neighbor friendship befriend cheerful quaint countryside homemade',
  },
  funny: {
    nearestMood: 'quirky',
    genreWeights: {Comedy: 3, Drama: -0.7, Horror: -0.5, Thriller: -0.7},
    tags: 'witty,slapstick,silly,parody,satire,sitcom,raunchy,absurd,stand-up,sketch comedy,mockumentary,stoner',
    words:
      'hilarious funny comedy comedian comedic laugh humor humour joke spoof parody satire sitcom slapstick sketch standup prank antics hijinks misadventures bumbling hapless inept dimwitted slacker goofy wacky zany irreverent outrageous raunchy witty farce mishap',
  },
  romantic: {
    nearestMood: 'cozy',
    genreWeights: {Romance: 3, Horror: -1, Action: -0.6, Documentary: -1},
    tags: 'love story,romcom,first love,forbidden love,tragic love,love triangle,wedding',
    words:
      'love romance romantic lover dating courtship suitor wedding bride fiance fiancee soulmate crush kiss passion affair heartbreak sweetheart smitten attraction flirt matchmaker bachelor boyfriend girlfriend valentine rekindle sparks',
  },
  thrilling: {
    nearestMood: 'dark',
    genreWeights: {
      Thriller: 2,
      Action: 1.5,
      Crime: 0.7,
      Mystery: 0.7,
      Horror: 0.7,
      Comedy: -1.2,
      Romance: -0.7,
      Documentary: -1,
      Family: -0.7,
    },
    tags: 'tense,claustrophobic,chase,fast-paced,twist,psychological,survival,kidnapping,conspiracy',
    words:
      'suspense thriller tense gripping hostage kidnap abduct ransom heist robbery assassin hitman spy espionage cia fbi undercover conspiracy terrorist bomb hijack manhunt fugitive chase pursuit escape trapped deadly lethal cartel sniper stalk siege survive ruthless',
  },
  scary: {
    nearestMood: 'thrilling',
    genreWeights: {Horror: 4, Thriller: 0.4, Comedy: -1.2, Family: -1, Romance: -0.7},
    tags: 'creepy,haunted house,ghosts,demons,slasher,supernatural,folk horror,found footage,body horror',
    words:
      'horror terrifying terrorize scary frightening creepy chilling haunted ghost demon demonic possessed exorcism paranormal supernatural occult satanic curse sinister malevolent entity slasher zombie undead cannibal nightmare gruesome gore bloodthirsty lurk macabre eerie',
  },
  dark: {
    nearestMood: 'thrilling',
    genreWeights: {
      Crime: 1.2,
      Thriller: 1,
      Horror: 1.2,
      War: 1.2,
      Drama: 0.6,
      Comedy: -1.3,
      Family: -3,
      Romance: -0.5,
    },
    tags: 'bleak,disturbing,gritty,noir',
    words:
      'bleak grim disturbing brutal violence murder killer psychopath sadistic torture abuse rape suicide addiction heroin despair depraved noir corrupt revenge vengeance massacre genocide holocaust dystopia underworld gritty harrowing trauma obsession descent trafficking',
  },
  'mind-bending': {
    nearestMood: 'thoughtful',
    genreWeights: {
      'Science Fiction': 1,
      Mystery: 1,
      Thriller: 0.5,
      Family: -1,
      Documentary: -1.5,
      Comedy: -0.5,
    },
    tags: 'twist,surreal,nonlinear,unreliable narrator,alternate reality,time loop,dreams,memory,virtual reality,psychological',
    words:
      'surreal paradox loop timeline parallel multiverse dimension simulation virtual hallucination delusion illusion amnesia memory subconscious consciousness doppelganger clone nonlinear twist puzzle enigmatic labyrinth paranoia sanity schizophrenia psychedelic quantum perception inexplicable',
  },
  emotional: {
    nearestMood: 'inspiring',
    genreWeights: {
      Drama: 1.7,
      Romance: 0.5,
      War: 0.7,
      Comedy: -0.5,
      Action: -0.8,
      Horror: -1.3,
      Thriller: -0.7,
    },
    tags: 'tearjerker,bittersweet,grief,melancholy,illness,tragic love',
    words:
      'moving poignant touching heartbreaking heartfelt tearjerker emotional grief grieving mourning loss bereaved widow orphan terminal cancer illness diagnosed dementia alzheimer tragedy estranged reconcile reunite forgiveness farewell sacrifice cope heal adoption',
  },
  adventurous: {
    nearestMood: 'thrilling',
    genreWeights: {
      Adventure: 2.5,
      Action: 1.2,
      Fantasy: 1.3,
      'Science Fiction': 0.7,
      Western: 0.7,
      Family: 0.5,
      Animation: 0.5,
      Horror: -1.2,
      Drama: -0.4,
    },
    tags: 'quest,treasure hunt,epic,high fantasy,pirates,swords,magic,mythology,dragons,wilderness',
    words:
      'adventure quest journey voyage expedition odyssey explore embark treasure pirate jungle kingdom realm dragon wizard sword knight warrior legendary mythical epic galaxy planet spaceship uncharted perilous wilderness artifact archaeologist swashbuckling shipwreck',
  },
  inspiring: {
    nearestMood: 'emotional',
    genreWeights: {
      Sport: 2.3,
      History: 0.8,
      Documentary: 0.8,
      Music: 0.7,
      Drama: 0.6,
      Horror: -3,
      Thriller: -1.3,
      Crime: -1.2,
    },
    tags: 'underdog,true story,biopic,sports,mentor,feel-good,redemption,disability',
    words:
      'inspiring inspirational uplifting courage triumph overcome odds underdog perseverance determination resilience champion championship olympic coach mentor athlete pioneer trailblazing activist equality empower disability defy adversity biography barrier comeback extraordinary',
  },
  quirky: {
    nearestMood: 'funny',
    genreWeights: {Comedy: 1.3, Fantasy: 0.4, Animation: 0.4, Action: -0.5, War: -1, History: -1},
    tags: 'deadpan,absurd,whimsical,surreal,dark comedy,indie,cult classic,mockumentary,stop motion',
    words:
      'quirky eccentric offbeat oddball whimsical absurd bizarre peculiar weird surreal deadpan misfit awkward neurotic kooky unconventional idiosyncratic mockumentary imaginary odd outlandish precocious dysfunctional',
  },
  thoughtful: {
    nearestMood: 'emotional',
    genreWeights: {
      Drama: 1.2,
      Documentary: 1.5,
      History: 0.7,
      'Science Fiction': 0.3,
      Action: -1,
      Comedy: -0.7,
      Horror: -0.7,
      Reality: -1.5,
      Family: -0.5,
    },
    tags: 'philosophical,social commentary,character study,dialogue-driven,slow burn,arthouse,identity,religion',
    words:
      'philosophy philosophical existential meditation contemplative reflect examine meaning mortality morality ethical conscience dilemma faith spiritual humanity society inequality injustice racism ideology identity solitude loneliness provocative introspective insight',
  },
};
