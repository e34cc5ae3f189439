import type {Catalog} from '../../../catalog/catalog.js';
import {normalizeName} from '../../../catalog/names/normalize.js';
import type {Constraint, Intent} from '../constraints.js';
import {TITLE_MARKER} from './clauses.js';
import {isFollowUp} from './followUps.js';
import {parseMessage} from './parseMessage.js';

/** One message of the viewer, read without the rest of the thread. */
export interface Turn {
  intent: Exclude<Intent, 'more'>;
  constraints: Constraint[];
  isLongPost: boolean;
}

const GREETING =
  /^(?:hi|hey|hello|hiya|yo|good (?:morning|afternoon|evening)|help|what can you do|who are you|how does this work)(?: there| duskreel)?$/;
const THANKS =
  /^(?:(?:thanks?|thank you|thx|ty|cheers|great|perfect|cool|nice|awesome|ok|okay|sounds good|looks good|(?:i )?loved? it|bye|good ?night|so much|a lot|lol|haha)(?: |$))+$/;
const OPEN_REQUEST =
  /\b(?:surprise me|anything|whatever|you (?:pick|choose|decide)|(?:dont|do not) know|no idea|idk|not sure|bored|something (?:good|great|new)|whats good|watch|recommend\w*|suggest\w*|start over)\b/;
const VIEWING_CUE =
  /\b(?:movies?|films?|flicks?|shows?|series|watch\w*|something|anything|stories|story|recommend\w*|suggest\w*|recs|good|best|(?:what|how) about|like qqtitle|mood|got any|give me|find me)\b/;
const QUESTION_OR_COMMAND =
  /^(?:what|whats|who|whos|why|how|hows|when|where|wheres|which|is|are|do|does|did|can|could|will|tell|write|order|book|set|call|translate|calculate|ignore)\b/;
const REFINEMENT_CUE =
  /^(?:(?:ok|okay|hmm|yes|yeah|no|good|great|nice|thanks) )*(?:but|and|also|only|just(?! (?:an?|some|something|want|give|saw|watched|finished)\b)|with|without|starring|plus|preferably|same|make (?:it|them)|a (?:bit|little)|even|slightly|(?:something |anything )?(?:more(?! like| movies| films| shows)|less|(?:funn|scar|happ)ier|(?:dark|light|sadd|weird|calm|fast|slow|smart|deep|tens)er)|(?:ive |i have |i )?(?:already )?(?:seen|saw) qqtitle(?: (?:and |or )?qqtitle)*(?: already)?$)\b|\b(?:too|as well|of (?:these|those|them))$/;
const MAX_BARE_TITLE_WORD_COUNT = 5;

/** Whether the constraint says what to watch, as opposed to narrowing it. */
function isSubject(constraint: Constraint): boolean {
  switch (constraint.type) {
    case 'topic':
    case 'person':
      return !constraint.isNegated;
    case 'title':
    case 'unlistedTitle':
      return constraint.weight > 0;
    default:
      return constraint.type === 'words';
  }
}

/** A theme or a country may come up in any question: "what's the weather in Paris". */
function isAboutViewing(constraint: Constraint): boolean {
  return constraint.type === 'topic'
    ? constraint.topic.category !== 'theme'
    : constraint.type !== 'region';
}

/** "A Korean movie" is a request of its own, where "Korean" or "for the kids" narrows the last one. */
function isStandaloneFilterRequest(text: string, constraints: Constraint[]): boolean {
  return (
    constraints.some(({type}) => type === 'kind') &&
    constraints.some(({type}) => type === 'region' || type === 'audience') &&
    !/^(?:no|not)\b/.test(text)
  );
}

/** Reads a message such as "Up" or "the bear" as a title, if a well-known one has that name. */
function readBareTitle(catalog: Catalog, message: string): Constraint[] | null {
  const {constraints, text} = parseMessage(catalog, message, true);
  const isWellKnown = (constraint: Constraint): boolean =>
    constraint.type !== 'title' || catalog.ranking.labels[constraint.titleIndex] !== undefined;
  return text === TITLE_MARKER && constraints.every(isWellKnown) ? constraints : null;
}

export function readTurn(catalog: Catalog, message: string): Turn {
  const normalized = normalizeName(message);
  if (GREETING.test(normalized)) {
    return {intent: 'greeting', constraints: [], isLongPost: false};
  }
  if (THANKS.test(normalized)) {
    return {intent: 'thanks', constraints: [], isLongPost: false};
  }

  const {constraints, text, isLongPost} = parseMessage(catalog, message);
  const createTurn = (intent: Turn['intent'], turnConstraints = constraints): Turn => ({
    intent,
    constraints: turnConstraints,
    isLongPost,
  });
  if (isLongPost) {
    return createTurn('request');
  }

  const statedConstraints = constraints.filter(({type}) => type !== 'words');
  const hasSubject = statedConstraints.some(isSubject);
  if (REFINEMENT_CUE.test(text) && constraints.length > 0) {
    return createTurn('refinement', statedConstraints.length > 0 ? statedConstraints : constraints);
  }
  if (isFollowUp(normalized) && !hasSubject) {
    return createTurn('refinement', statedConstraints);
  }
  if (statedConstraints.length === 0 && text.split(' ').length <= MAX_BARE_TITLE_WORD_COUNT) {
    const titleConstraints = readBareTitle(catalog, message);
    if (titleConstraints) {
      return createTurn('request', titleConstraints);
    }
  }
  const isOffTopic =
    QUESTION_OR_COMMAND.test(text) &&
    !VIEWING_CUE.test(text) &&
    !statedConstraints.some(isAboutViewing);
  if (isOffTopic) {
    return createTurn('unclear', []);
  }
  if (constraints.some(isSubject) || isStandaloneFilterRequest(text, constraints)) {
    return createTurn('request');
  }
  if (constraints.length > 0) {
    return createTurn('refinement');
  }
  return createTurn(OPEN_REQUEST.test(text) ? 'request' : 'unclear');
}
