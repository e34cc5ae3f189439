import {z} from 'zod';

import type {PersonaRequest} from '../../routes/ai.contract.js';
import {ARCHETYPES} from '../persona/archetypes.js';
import {
  createPersona,
  listGenreWeights,
  MAX_PERSONA_LENGTH,
  type Persona,
} from '../persona/persona.js';
import type {LanguageModelClient} from './client.js';
import {acceptText, clampPercentage} from './modelOutput.js';

const PERSONA_TASK = {
  name: 'persona',
  instructions:
    'Choose the archetype that best fits the genre weights (-20 to 20) and swipe stats (percentages, and an hour from 0 to 23), ' +
    'and rate the similarity from 0 to 100. Write a warm, specific persona that addresses the viewer as "you": ' +
    'one or two sentences, at most 140 characters, with no numbers.',
  schema: z.object({
    archetype: z.enum(ARCHETYPES.map(archetype => archetype.name)),
    similarity: z.number(),
    persona: z.string(),
  }),
};

export async function generatePersona(
  client: LanguageModelClient,
  request: PersonaRequest,
): Promise<Persona> {
  const output = await client.generate(
    PERSONA_TASK,
    {
      genreWeights: Object.fromEntries(listGenreWeights(request.genreWeights)),
      swipeStats: request.swipeStats,
      archetypes: ARCHETYPES.map(({name, descriptions}) => ({name, description: descriptions[0]})),
    },
    client.startDeadline(),
  );
  const persona = output && acceptText(output.persona, MAX_PERSONA_LENGTH);
  if (!output || !persona) {
    return createPersona(request);
  }
  return {persona, archetype: output.archetype, similarity: clampPercentage(output.similarity)};
}
