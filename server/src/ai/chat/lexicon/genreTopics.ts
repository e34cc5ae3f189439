import {parseTopicTable} from './topic.js';

export const [FAMILY_TOPIC] = parseTopicTable(
  'genre',
  'family viewing / No family films | Family, cozy | ; kids, pixar | | family movie, family film, family friendly, whole family, family night, kid friendly, kids movie, kids film, kids show, childrens',
);

export const [ANIMATION_TOPIC] = parseTopicTable(
  'genre',
  'animation | Animation | | | animated, cartoon',
);

export const GENRE_TOPICS = parseTopicTable(
  'genre',
  `
action | Action | action-packed; gunfights, martial arts, chase | | explosion, kick ass, kicks ass, ass kicking, shoot em up, action packed, action scene
anime | Animation, JP | anime; studio ghibli, japan | manga | shonen
comedy | Comedy, funny | | | comedic
crime | Crime | ; gangsters, noir, gritty, heist, detective | | criminal, underworld
documentaries | Documentary | documentary | | documentary, doc, docu, non fiction
drama | Drama | ; character study | | dramatic
fantasy | Fantasy | high fantasy; magic, quest, fairy tale, swords | | fantastical
horror | Horror, scary | | | horror flick
reality TV | Reality | unscripted | | reality show, reality series, trash tv, dating show, game show
romance | Romance, romantic | love story | |
romcoms | Romance, Comedy, romantic | romcom; witty, feel-good | | romcom, romantic comedy, chick flick
sci-fi | Science Fiction | ; space, artificial intelligence, time travel, aliens, dystopia, philosophical, cyberpunk | | science fiction, sf, futuristic, future, syfy
thrillers | Thriller, thrilling | ; tense, twist, psychological | | thriller
war | War | ; anti-war, military, world war ii, vietnam war | | warfare, wartime, battlefield, combat
westerns | Western | western | | western, cowboy, wild west, old west, gunslinger
horror comedy | Horror, Comedy, funny | ; dark comedy, parody, campy | | comedy horror, funny horror
`,
);

/** Genres that many feeds lack or fold into others, so that tags must be able to stand in. */
export const LOOSE_GENRE_TOPICS = parseTopicTable(
  'theme',
  `
mystery | Mystery | whodunit; detective, twist, noir, murder, conspiracy | mystery | puzzle, clue, keeps you guessing, keep me guessing, keeps me guessing, figure out, piece together
sports | Sport | sports; underdog, boxing, football, baseball, basketball | athlete, championship | sport, athletic
music | Music | music; musical, hip-hop | musician, band, singer, jazz, rock star, pianist, songwriter | rock and roll, rock n roll, punk, rapper, hip hop
history | History | period drama; true story, biopic, epic, ancient world, medieval | historical | historically accurate, historical event
`,
);
