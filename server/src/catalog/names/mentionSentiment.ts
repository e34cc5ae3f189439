import {getWords, type Span, type Token} from './tokens.js';

export type Sentiment = 'liked' | 'disliked' | 'neutral';

const NEGATION = '(?:not|never|dont|didnt|doesnt|wasnt|isnt|werent|couldnt|cant|wouldnt|nothing)';
const APPROVAL =
  '(?:lov(?:e|ed|es|ing)|lik(?:e|ed|es)|enjoy(?:ed|s)?|adored?|fans?|favou?rites?|favs?|faves?|obsessed)';
const DISAPPROVAL =
  '(?:hat(?:e|ed|es)|dislike[ds]?|(?:tired|sick) of|bored (?:by|of|with)|gave up on|disappointed (?:by|in|with))';
const PRAISE =
  '(?:great|good|amazing|awesome|perfect|brilliant|fantastic|incredible|fun|excellent)';
const CRITICISM =
  '(?:too \\w+|bad|boring|awful|terrible|meh|overrated|dull|disappointing|trash|sucked|sucks|bored me)';
const COPULA =
  '(?:(?:which|that|it) )?(?:(?:was|is|were|are) )?(?:(?:so|really|pretty|just|way|a bit|kinda) )?';

/** Phrases before a title. The one that ends last decides, and the earlier row on a tie. */
const LEADING_CUES: [RegExp, Sentiment][] = [
  [
    new RegExp(
      `\\b${NEGATION} (?:\\w+ ){0,3}?(?:${APPROVAL}|into|stand|finish|care for|want)\\b`,
      'g',
    ),
    'disliked',
  ],
  [new RegExp(`\\b(?:${DISAPPROVAL}|unlike|avoid|anything but)\\b`, 'g'), 'disliked'],
  [/\b(?:not|no|nor|without|no more)(?: the)?$/g, 'disliked'],
  [new RegExp(`\\b(?:${APPROVAL}|similar|such as|vein of|vibes? (?:of|as))\\b`, 'g'), 'liked'],
  [/\b(?:seen|watched|saw|finished|except|besides|other than|apart from)\b/g, 'neutral'],
];

/** Phrases directly after a title: "Frozen was awful", "saw Coco and loved it". */
const TRAILING_CUES: [RegExp, Sentiment][] = [
  [
    new RegExp(`^${COPULA}(?:${CRITICISM}|${NEGATION} (?:\\w+ )?(?:${PRAISE}|for me|my thing))\\b`),
    'disliked',
  ],
  [
    new RegExp(
      `^(?:\\w+ ){0,4}?(?:${DISAPPROVAL}|${NEGATION} (?:\\w+ )?(?:${APPROVAL}|into)) (?:it|them|both|either|that one)\\b`,
    ),
    'disliked',
  ],
  [new RegExp(`^(?:\\w+ ){0,4}?${APPROVAL} (?:it|them|both|that one)\\b`), 'liked'],
  [new RegExp(`^${COPULA}(?:${PRAISE}|my (?:\\w+ ){0,2}?favou?rites?)(?: |$)`), 'liked'],
];

const SENTENCE_END = /[.!?](?:\s|$)/;
const LIST_WORDS = new Set(['and', 'or', 'nor', 'also', 'plus']);

function findLeadingSentiment(words: string[]): Sentiment | null {
  const context = words.join(' ');
  let sentiment: Sentiment | null = null;
  let latestEnd = -1;
  for (const [pattern, cueSentiment] of LEADING_CUES) {
    for (const match of context.matchAll(pattern)) {
      const end = match.index + match[0].length;
      if (end > latestEnd) [sentiment, latestEnd] = [cueSentiment, end];
    }
  }
  return sentiment;
}

function findTrailingSentiment(words: string[]): Sentiment | null {
  const context = words.join(' ');
  return TRAILING_CUES.find(([pattern]) => pattern.test(context))?.[1] ?? null;
}

/** Groups consecutive spans that form one list, since a list shares its sentiment. */
function groupSpans(tokens: Token[], spans: Span[]): Span[][] {
  const groups: Span[][] = [];
  for (const [position, span] of spans.entries()) {
    const isListed =
      position > 0 &&
      !SENTENCE_END.test(tokens[span.first].gap) &&
      getWords(tokens, {first: spans[position - 1].last + 1, last: span.first - 1}).every(word =>
        LIST_WORDS.has(word),
      );
    if (isListed) groups[groups.length - 1].push(span);
    else groups.push([span]);
  }
  return groups;
}

/** Returns the sentiment of each of `spans`, which are ordered and do not overlap. */
export function getSentiments(tokens: Token[], spans: Span[]): Sentiment[] {
  const groups = groupSpans(tokens, spans);
  let previousEnd = -1;
  let previousLeading: Sentiment | null = null;

  return groups.flatMap((group, position) => {
    const {first} = group[0];
    const {last} = group[group.length - 1];
    let contextStart = first;
    while (contextStart > previousEnd + 1 && !SENTENCE_END.test(tokens[contextStart].gap)) {
      contextStart--;
    }
    const leadingWords = getWords(tokens, {first: contextStart, last: first - 1});
    // An item that the catalog lacks interrupts a list without ending it.
    const isSameList =
      !SENTENCE_END.test(tokens[contextStart].gap) && !leadingWords.includes('but');
    const leading = findLeadingSentiment(leadingWords) ?? (isSameList ? previousLeading : null);
    const nextFirst = groups.at(position + 1)?.[0].first ?? tokens.length;
    const trailing = findTrailingSentiment(
      getWords(tokens, {first: last + 1, last: nextFirst - 1}),
    );

    [previousEnd, previousLeading] = [last, leading];
    const sentiment = leading === 'disliked' ? leading : (trailing ?? leading ?? 'neutral');
    return group.map(() => sentiment);
  });
}
