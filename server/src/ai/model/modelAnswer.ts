import {z} from 'zod';

import {SERVICE_NAMES} from '../../catalog/vocabulary.js';
import {createAnswer, isSpoilerQuestion} from '../ask/answer.js';
import {getPremise} from '../ask/factAnswers.js';
import type {Subject} from '../ask/subject.js';
import {listSpoilerFreeMoods} from '../ask/toneAnswers.js';
import type {LanguageModelClient} from './client.js';
import {acceptText} from './modelOutput.js';
import {describeTaste} from './promptData.js';

const MAX_ANSWER_LENGTH = 700;
const MAX_CAST_COUNT = 8;
const SPOILER_WORDS =
  /\b(?:plot twists?|(?:a|the|its|big|final|famous) twist|twist ending|in the end|turns out)\b/i;

const ANSWER_TASK = {
  name: 'answer',
  instructions:
    'Answer the question about the title in at most 3 short sentences, without spoilers. ' +
    'The title facts are authoritative, above all its services; catalogAnswer is what they say on the question. ' +
    'Add only what you are sure of, and otherwise say that you do not know. Decline questions that are not about the title.',
  schema: z.object({answer: z.string()}),
};

export async function generateAnswer(
  client: LanguageModelClient,
  subject: Subject,
): Promise<string> {
  const deadline = client.startDeadline();
  const catalogAnswer = createAnswer(subject);
  if (isSpoilerQuestion(subject)) {
    return catalogAnswer;
  }

  const {catalog, title, request} = subject;
  const {name, year, kind, genres, advisory, runtimeMinutes, seasonCount, averageRating} = title;
  const output = await client.generate(
    ANSWER_TASK,
    {
      question: request.question,
      title: {
        name,
        year,
        kind,
        genres,
        advisory,
        runtimeMinutes,
        seasonCount,
        averageRating,
        premise: getPremise(subject),
        moods: listSpoilerFreeMoods(subject),
        cast: title.cast.slice(0, MAX_CAST_COUNT),
        directors: title.directors.slice(0, MAX_CAST_COUNT),
        services: title.services.map(service => SERVICE_NAMES[service]),
      },
      catalogAnswer,
      taste: describeTaste(catalog, request.tasteProfile),
    },
    deadline,
  );
  const answer = output && acceptText(output.answer, MAX_ANSWER_LENGTH);
  return answer && !SPOILER_WORDS.test(answer) ? answer : catalogAnswer;
}
