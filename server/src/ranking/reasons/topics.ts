import type {CatalogTitle} from '../../catalog/catalogTitle.js';

/** Words that state a title's subject wherever its synopsis or keywords use them, most telling first. */
const TOPICS: [pattern: string, phrase: string][] = [
  ['serial killers?', 'about a serial killer'],
  ['time[- ]travel\\w*|travels? back in time', 'with time travel'],
  ['time loop', 'about a time loop'],
  ['zombies?', 'with zombies'],
  ['vampires?', 'with vampires'],
  ['werewol(?:f|ves)', 'with werewolves'],
  ['haunted house', 'about a haunted house'],
  ['exorcis[mt]s?', 'with exorcisms'],
  ['heists?|bank robbery', 'built around a heist'],
  ['con (?:artists?|man|men)', 'about con artists'],
  ['kidnapp(?:ed|ing)|abducted', 'about an abduction'],
  ['holocaust(?<!nuclear holocaust)', 'about the Holocaust'],
  ['world war ii|wwii|second world war', 'with a WWII backdrop'],
  ['post-apocalyptic', 'set after the apocalypse'],
  ['samurai', 'with samurai'],
  ['ninjas?', 'with ninjas'],
  ['pirates', 'with pirates'],
  ['dinosaurs', 'with dinosaurs'],
  ['dragons', 'with dragons'],
  ['witches|witchcraft', 'with witchcraft'],
  ['astronauts?|spaceship|outer space', 'that heads into space'],
  ['aliens|extraterrestrials?', 'with aliens'],
  ['robots?|androids?', 'with robots'],
  ['espionage|spies|secret agent', 'about spies'],
  ['assassins?|hit ?man', 'with a hired killer'],
  ['martial arts?|kung fu', 'with martial arts'],
  ['superheroe?s?', 'about superheroes'],
  ['super ?powers|psychic powers', 'with superpowers'],
  ['boxing', 'about boxing'],
  ['baseball', 'with plenty of baseball'],
  ['basketball', 'with plenty of basketball'],
  ['mafia|gangsters?|yakuza', 'about organized crime'],
  ['cartels?|drug lord', 'about the drug trade'],
  ['road trip', 'about a road trip'],
  ['courtroom|on trial', 'that goes to court'],
  ['wildlife', 'about wildlife'],
  ['chefs?|cooking|baking', 'for food lovers'],
  ['demons(?<!(?:his|her|their|own|inner|personal) demons)', 'with demons'],
  ['ghosts', 'with ghosts'],
  ['another world|parallel world', 'set in another world'],
  ['revenge|vengeance', 'about revenge'],
  ['detectives?', 'with a case to crack'],
  ['coming[- ]of[- ]age', 'about growing up'],
  ['christmas', 'set around Christmas'],
  ['high[- ]school (?:students?|girls?|boys?|life)|high[- ]schoolers?', 'about high schoolers'],
  ['true story|true events', 'from a true story'],
  ['small town', 'with a small-town setting'],
  ['magic(?:al)? (?:powers|academy|school|world)|wizards?|sorcer(?:er|ess|y)', 'with magic'],
  ['murders?|murdered', 'with a murder in it'],
];
const TOPIC_PATTERNS = TOPICS.map(([pattern]) => new RegExp(`\\b(?:${pattern})\\b`));

/** A phrase that can follow the title's type, such as "about revenge". */
export function findTopic({synopsis, keywords}: CatalogTitle): string | undefined {
  // Capitals stay, so that a name such as "Cartel Records" or "the Detroit Dragons" matches nothing.
  const text = `${synopsis} ${keywords.join(', ')}`.replace(
    /Christmas|Holocaust|W(?:orld War |W)II/g,
    name => name.toLowerCase(),
  );
  return TOPICS[TOPIC_PATTERNS.findIndex(pattern => pattern.test(text))]?.[1];
}
