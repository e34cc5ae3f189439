import {isConjunction} from './phrases.js';
import {getWords, type Span, type Token} from './tokens.js';

export type Sentiment = 'liked' | 'disliked' | 'neutral';

const NEGATION = '(?:not|never|dont|didnt|doesnt|wasnt|isnt|werent|couldnt|cant|wouldnt|nothing)';
const APPROVAL =
  '(?:lov(?:e|ed|es|ing)|lik(?:e|ed|es)|enjoy(?:ed|s)?|adored?|prefer|fans?|favou?rites?|favs?|faves?|obsessed)';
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
      `\\b${NEGATION} (?:\\w+ ){0,3}?(?:${APPROVAL}|into|stand|finish|care for|watch|want(?: \\w+ like)?)\\b`,
      'g',
    ),
    'disliked',
  ],
  [new RegExp(`\\b(?:${DISAPPROVAL}|unlike|avoid|anything but)\\b`, 'g'), 'disliked'],
  [/\b(?:least fav\w+|(?:not|no|nor|without|no more)(?: the)?$)/g, 'disliked'],
  [
    new RegExp(`\\b(?:${APPROVAL}|similar|such as|as \\w+ as|vein of|vibes? (?:of|as))\\b`, 'g'),
    'liked',
  ],
  [/\b(?:seen|watched|saw|finished|except|besides|other than|apart from)\b/g, 'neutral'],
];

/** Phrases directly after a title: "Frozen was awful", "saw Coco and loved it". */
const TRAILING_CUES: [RegExp, Sentiment][] = [
  [/^(?:vibes?|type|style|esque)\b/, 'liked'],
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
const MAX_BRACKETED_CUE_WORD_COUNT = 3;

function findLeadingSentiment(words: string[]): Sentiment | null {
  const context = words.join(' ');
  let sentiment: Sentiment | null = null;
  let latestEnd = -1;
  for (const [pattern, cueSentiment] of LEADING_CUES) {
    for (const match of context.matchAll(pattern)) {
      const end = match.index + match[0].length;
      if (end > latestEnd) {
        [sentiment, latestEnd] = [cueSentiment, end];
      }
    }
  }
  return sentiment;
}

function findTrailingSentiment(words: string[]): {sentiment: Sentiment; wordCount: number} | null {
  const context = words.join(' ');
  for (const [pattern, sentiment] of TRAILING_CUES) {
    const match = pattern.exec(context);
    if (match) {
      return {sentiment, wordCount: match[0].trim().split(' ').length};
    }
  }
  return null;
}

/** Returns the words in the brackets that directly follow token `last`: "Coco (loved)". */
function getBracketedWords(tokens: Token[], last: number): string[] {
  if (!tokens[last + 1]?.gap.includes('(')) {
    return [];
  }
  const end = tokens.findIndex(
    (token, tokenIndex) => tokenIndex > last + 1 && token.gap.includes(')'),
  );
  return getWords(tokens, {first: last + 1, last: end === -1 ? tokens.length : end - 1});
}

/** Groups consecutive spans that form one list, since a list shares its sentiment. */
function groupSpans(tokens: Token[], spans: Span[]): Span[][] {
  const groups: Span[][] = [];
  for (const [position, span] of spans.entries()) {
    const between = position > 0 ? tokens.slice(spans[position - 1].last + 1, span.first) : null;
    if (between?.every(isConjunction) && !SENTENCE_END.test(tokens[span.first].gap)) {
      groups[groups.length - 1].push(span);
    } else {
      groups.push([span]);
    }
  }
  return groups;
}

/** Returns the sentiment of each of `spans`, which are ordered and do not overlap. */
export function getSentiments(tokens: Token[], spans: Span[]): Sentiment[] {
  const groups = groupSpans(tokens, spans);
  let firstUnreadIndex = 0;
  let previousLeading: Sentiment | null = null;

  return groups.flatMap((group, position) => {
    const {first} = group[0];
    const {last} = group[group.length - 1];
    let start = first;
    while (start > firstUnreadIndex && !SENTENCE_END.test(tokens[start].gap)) {
      start--;
    }
    const leadingWords = getWords(tokens, {first: start, last: first - 1});
    // An item that the catalog lacks interrupts a list without ending it.
    const isSameList = !SENTENCE_END.test(tokens[start].gap) && !leadingWords.includes('but');
    const leading = findLeadingSentiment(leadingWords) ?? (isSameList ? previousLeading : null);
    previousLeading = leading;

    const nextFirst = groups.at(position + 1)?.[0].first ?? tokens.length;
    const bracketedWords = getBracketedWords(tokens, last).slice(0, nextFirst - last - 1);
    const bracketed =
      bracketedWords.length <= MAX_BRACKETED_CUE_WORD_COUNT
        ? findLeadingSentiment(bracketedWords)
        : null;
    const trailing = findTrailingSentiment(
      getWords(tokens, {first: last + 1, last: nextFirst - 1}),
    );
    firstUnreadIndex = last + 1 + (bracketed ? bracketedWords.length : (trailing?.wordCount ?? 0));

    const sentiment =
      bracketed ?? (leading === 'disliked' ? leading : (trailing?.sentiment ?? leading));
    return group.map(() => sentiment ?? 'neutral');
  });
}
