/** The fields of a task's input that the stub reads. */
export interface StubInput {
  candidates?: {id: string; name: string}[];
  archetypes?: {name: string}[];
  title?: {name: string};
}

const PICK_COUNT = 5;
const VALID_ID_COUNT_WHEN_INVENTING = 3;

const EMPTY_INTERPRETATION = {
  topics: [],
  excludedTopics: [],
  likedTitles: [],
  dislikedTitles: [],
  people: [],
  nationality: '',
  kind: 'any',
  minYear: 0,
  maxYear: 0,
  maxRuntimeMinutes: 0,
  maxContentRating: 'any',
};

/** Returns the last candidates in reverse, so that a result visibly differs from the ranker's. */
function selectCandidates(input: StubInput, inventsIds: boolean): {id: string; name: string}[] {
  const candidates = (input.candidates ?? []).toReversed().slice(0, PICK_COUNT);
  if (!inventsIds) {
    return candidates;
  }
  const valid = candidates.slice(0, VALID_ID_COUNT_WHEN_INVENTING);
  return [...valid, {id: 'invented-id', name: 'An invented title'}, ...valid.slice(0, 1)];
}

/** Returns a well-formed output for the task that the request's response schema names. */
export function createStubOutput(taskName: string, input: StubInput, inventsIds: boolean): object {
  const candidates = selectCandidates(input, inventsIds);
  switch (taskName) {
    case 'picks':
      return {
        picks: candidates.map(({id}, position) => ({
          id,
          fit: 99 - position,
          reason: `The stub model's choice number ${position + 1}.`,
        })),
      };
    case 'interpretation':
      return EMPTY_INTERPRETATION;
    case 'reply':
      return {
        ids: candidates.map(({id}) => id),
        text: `The stub model suggests ${candidates[0].name}.`,
      };
    case 'answer':
      return {answer: `The stub model's answer about ${input.title?.name}.`};
    case 'persona':
      return {
        archetype: input.archetypes?.at(-1)?.name,
        similarity: 77,
        persona: "The stub model's persona.",
      };
    default:
      throw new Error(`The stub language model has no output for task "${taskName}".`);
  }
}
