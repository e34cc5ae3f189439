import {normalizeName} from '../../catalog/names/normalize.js';
import type {Mood} from '../../catalog/vocabulary.js';
import {answerQuality, answerSimilar, answerTasteFit, answerViewingOrder} from './adviceAnswers.js';
import {
  answerAnimalHarm,
  answerAudience,
  answerContentWarnings,
  answerProfanity,
  answerSexualContent,
  answerViolence,
} from './contentAnswers.js';
import {
  answerCast,
  answerDirectors,
  answerEpisodeCount,
  answerGenres,
  answerLength,
  answerNamedPerson,
  answerOrigin,
  answerPremise,
  answerServices,
  answerSource,
  answerTrueStory,
  answerYear,
  getPremise,
} from './factAnswers.js';
import type {Subject} from './subject.js';
import {answerCompany, answerMood, answerPace, answerTone} from './toneAnswers.js';

/** A pattern over the normalized question, and its answer. */
type Topic = [pattern: RegExp, answer: (subject: Subject) => string];

const MAX_TOPIC_COUNT = 2;
const SPOILER_REFUSAL =
  "That one I'll leave for you to find out. I can tell you about the mood, the length or who it suits.";
const UNKNOWN_ANSWER =
  "I don't know that one. I can tell you what it's about, how it feels, who is in it, how long it is or where to watch it.";

const ANIMAL_HARM =
  /\b(?:dogs?|cats?|pets?|animals?|horses?|pupp(?:y|ies))\b.*\b(?:dies?|death|killed|hurt|harm(?:ed)?|survives?|lives?|ok|okay|cruelty|abuse)\b|\b(?:kill|hurt|harm)\w* (?:\w+ )?(?:dogs?|cats?|pets?|animals?)\b/;
const SPOILER =
  /\b(?:endings?|twists?|finale|spoil (?:it|me|the)|cliffhanger|dies?|survives?|whodunn?it|who (?:did it|wins|kill\w*|is the (?:killer|murderer|villain|traitor))|(?:how|does|it) (?:does )?(?:it |the \w+ )?ends?|the end|end up|get together|(?:really|actually|secretly) (?:a |an |the )?(?:dead|alive|ghost|dream)|is \w+ (?:\w+ )?(?:dead|alive|the killer)|what happens to|(?:it|all) (?:just )?a dream)\b/;

const PRESENCE =
  /\b(?:(?:is|are) there|does it have|is (?:it|this)(?: about| set in)?)(?: an?y?)? (\w+(?: \w+)??)(?: movie| film| show| in it| in this)?$/;

function createMoodTopic(pattern: RegExp, mood: Mood): Topic {
  return [pattern, subject => answerMood(subject, mood)];
}

/** Topics that can be combined: "is it scary, and how long is it?". */
const SPECIFIC_TOPICS: Topic[] = [
  [
    /\b(?:jump ?scares?|triggers?|warnings?|suicide|self harm|rape|assault|abuse|seizures?|flashing|vomit\w*|drugs?)\b/,
    answerContentWarnings,
  ],
  [
    /\b(?:kids?|child|children|teens?|teenagers?|toddlers?|family friendly|(?:the|my|whole) family|my (?:son|daughter)|(?:years?|yrs?) olds?|\d+ ?yo|ages?|rated(?! (?:well|highly))|appropriate|suitable|pg)\b/,
    answerAudience,
  ],
  [/\b(?:violen\w+|gore|gory|blood\w*|graphic|brutal|squeamish)\b/, answerViolence],
  [
    /\b(?:sex\w*|nud\w+|naked|steamy|explicit|awkward|(?:with|for) my (?:parents|mom|mum|dad|grand\w+))\b/,
    answerSexualContent,
  ],
  [
    /\b(?:swear\w*|curs(?:e|ing)|cussing|profanity|(?:bad|strong|foul) language)\b/,
    answerProfanity,
  ],
  createMoodTopic(
    /\b(?:scar(?:y|ed?|iest)|frighten\w*|creepy|horror|spooky|nightmares?|terrif(?:y|ie)\w+)\b/,
    'scary',
  ),
  createMoodTopic(/\b(?:sad|cry|tear\w*|emotional|moving|heartbreaking|tissues)\b/, 'emotional'),
  createMoodTopic(/\b(?:funny|laughs?|comedy|humou?r\w*|hilarious)\b/, 'funny'),
  createMoodTopic(/\b(?:roman(?:tic|ce)|love story)\b/, 'romantic'),
  createMoodTopic(
    /\b(?:co[sz]y|feel ?good|comfort\w*|wholesome|light(?:hearted)?|relax\w*|cheer|happy|before bed)\b/,
    'cozy',
  ),
  createMoodTopic(/\b(?:dark|bleak|depressing|disturbing|heavy|grim)\b/, 'dark'),
  createMoodTopic(
    /\b(?:tense|intense|suspense\w*|thrilling|gripping|stressful|exciting)\b/,
    'thrilling',
  ),
  createMoodTopic(
    /\b(?:confusing|complicated|complex|follow|attention|mind bending|background|tired)\b/,
    'mind-bending',
  ),
  createMoodTopic(/\b(?:inspir(?:ing|ational)|uplifting|motivat\w+)\b/, 'inspiring'),
  createMoodTopic(/\b(?:weird|quirky|strange|odd|offbeat)\b/, 'quirky'),
  createMoodTopic(
    /\b(?:deep|thought provoking|thoughtful|make me think|philosophical)\b/,
    'thoughtful',
  ),
  createMoodTopic(/\badventur\w+/, 'adventurous'),
  [/\b(?:slow|fast|pac(?:e|ed|ing)|boring|drags?|action)\b/, answerPace],
  [
    /\b(?:date|girlfriend|boyfriend|partner|wife|husband|with friends|group)\b(?<!release date)/,
    answerCompany,
  ],
  [/\bhow many episodes\b/, answerEpisodeCount],
  [
    /\b(?:long|length|run ?time|duration|short|hours?|minutes|how many seasons|commitment|binge\w*|one sitting|how much time)\b/,
    answerLength,
  ],
  [
    /\b(?:where (?:\w+ ){0,3}(?:watch|see|find)|stream\w*|services?|platform|available|netflix|prime|amazon|disney|hbo|hulu|apple|paramount|peacock|crunchyroll|starz)\b/,
    answerServices,
  ],
  [
    /\b(?:whos? (?:is )?in|cast|stars|starring|actors?|actress\w*|who (?:acts|plays|voices)|lead)\b/,
    answerCast,
  ],
  [/\b(?:direct(?:ed|ors?|s)|who (?:made|created)|creators?|filmmaker)\b/, answerDirectors],
  [
    /\b(?:true (?:story|events)|real (?:story|events|life|person|people)|really happen\w*|is (?:it|this) (?:true|real)|accurate|fiction)\b(?<!science fiction)/,
    answerTrueStory,
  ],
  [/\b(?:book|novel|comics?|manga|remake|adapt\w+)\b/, answerSource],
  [
    /\b(?:(?:see|seen|watch|watched) (?:\w+ ){0,4}(?:first|before)(?! bed| date)|first one|previous|earlier|(?:is (?:it|this) a) sequel|stand ?alone|in order|other (?:movies|films|parts))\b/,
    answerViewingOrder,
  ],
  [
    /\b(?:what year|when (?:\w+ ){1,3}(?:out|made|released?|start)|how old is (?:it|this)|release date)\b/,
    answerYear,
  ],
  [
    /\b(?:country|foreign|(?:what|which) language|english|subtitle\w*|subs|dub(?:bed)?|where (?:\w+ ){1,2}(?:from|made))\b/,
    answerOrigin,
  ],
  [
    /\b(?:(?:will|would|might|do you think) (?:i|id|ill) (?:\w+ )?(?:like|enjoy|love)|for me|my (?:taste|kind|type|thing)|(?<!why )should i watch)\b/,
    answerTasteFit,
  ],
  [
    /\b(?:similar|(?:anything|something|else|more|movies|films|shows|is it|is this) like|compare\w*|watch (?:next|after)|what else)\b/,
    answerSimilar,
  ],
];

/** Topics whose words also occur in other questions ("is it good for kids?"), so they come last. */
const GENERAL_TOPICS: Topic[] = [
  [
    /\b(?:awards?|oscars?|emmys?|box office|budget|renewed|cancell?ed|another season|sequel|credits|soundtrack|music|filmed|wrote)\b/,
    () => UNKNOWN_ANSWER,
  ],
  [
    /\b(?:good|worth|ratings?|rated|reviews?|score|great|bad|overrated|recommend|popular|imdb|why (?:\w+ ){0,2}watch|sell me)\b/,
    answerQuality,
  ],
  [/\b(?:vibe|mood|tone|feel|what(?:s| is) it like)\b/, answerTone],
  [
    /\b(?:genres?|(?:kind|type|sort) of|animated|cartoon|documentary|(?:movie|film) or|(?:series|show) or|is (?:it|this) a (?:movie|film|series|show))\b/,
    answerGenres,
  ],
  [
    /\b(?:what\w* (?:\w+ ){0,3}about|tell me (?:about|more)|plot|story|premise|synopsis|summar\w+|what happens|what(?:s| is) (?:it|this)$)/,
    answerPremise,
  ],
];

/**
 * Answers "are there sharks?" from the premise and the tags. Returns null for any other question.
 */
function answerPresence(subject: Subject): string | null {
  const match = PRESENCE.exec(subject.question);
  if (!match) {
    return null;
  }
  const pattern = new RegExp(`\\b${match[1].replace(/s$/, '')}s?\\b`);
  const isPresent = [...subject.tags, getPremise(subject)].some(text =>
    pattern.test(normalizeName(text)),
  );
  return isPresent
    ? "Yes, that's part of it."
    : "I don't know for sure, but nothing I have on it mentions that.";
}

/**
 * Whether the answer would reveal the plot. A question about an animal's safety is a content
 * warning.
 */
export function isSpoilerQuestion({question}: Subject): boolean {
  return SPOILER.test(question) && !ANIMAL_HARM.test(question);
}

/** Answers from catalog facts and the ranker's traits, and says so where they hold no answer. */
export function createAnswer(subject: Subject): string {
  const {question} = subject;
  if (isSpoilerQuestion(subject)) {
    return SPOILER_REFUSAL;
  }
  if (ANIMAL_HARM.test(question)) {
    return answerAnimalHarm(subject);
  }

  const answers = SPECIFIC_TOPICS.filter(([pattern]) => pattern.test(question))
    .sort(([a], [b]) => question.search(a) - question.search(b))
    .slice(0, MAX_TOPIC_COUNT)
    .map(([, answer]) => answer(subject))
    .map(answer => (question.startsWith('how ') ? removeYesOrNo(answer) : answer));
  if (answers.length > 0) {
    return mergeAnswers(answers);
  }

  return (
    answerNamedPerson(subject) ??
    GENERAL_TOPICS.find(([pattern]) => pattern.test(question))?.[1](subject) ??
    answerPresence(subject) ??
    UNKNOWN_ANSWER
  );
}

function removeYesOrNo(answer: string): string {
  return answer.replace(/^(?:Yes|No), (?:and )?(\w)/, (_, letter: string) => letter.toUpperCase());
}

/** Joins answers, keeping one copy of a sentence that both contain. */
function mergeAnswers(answers: string[]): string {
  return [...new Set(answers.flatMap(answer => answer.split(/(?<=\w\w\.) /)))].join(' ');
}
