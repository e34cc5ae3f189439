import {describe, expect, it} from 'vitest';

import {catalog, ranker, startAssistant} from './stubAssistant.js';

const PERSONA_REQUEST = {genreWeights: {Comedy: 5}, swipeStats: {}};

function getAnswer(assistant, question) {
  return assistant.getAnswer(catalog, 0, {titleId: 'title-0', question});
}

describe('an answer with a language model', () => {
  it('is written by the model', async () => {
    const {assistant} = await startAssistant();
    expect(await getAnswer(assistant, 'is it funny?')).toBe("The stub model's answer about Acorn.");
  });

  it('declines the ending without a call', async () => {
    const {assistant, stub} = await startAssistant();
    expect(await getAnswer(assistant, 'how does it end?')).toMatch(/leave for you to find out/);
    expect(stub.requests).toEqual([]);
  });

  it("is the catalog's when the model mentions a twist", async () => {
    const {assistant, stub} = await startAssistant();
    stub.overrides.answer = {answer: 'Very, and wait for the twist.'};
    expect(await getAnswer(assistant, 'is it funny?')).toBe(
      await getAnswer(ranker, 'is it funny?'),
    );
  });
});

describe('a persona with a language model', () => {
  it("has the model's archetype, similarity and text", async () => {
    const {assistant} = await startAssistant();
    expect(await assistant.getPersona(PERSONA_REQUEST)).toEqual({
      archetype: 'The Exacting Critic',
      similarity: 77,
      persona: "The stub model's persona.",
    });
  });

  it.each([
    ['invents an archetype', {archetype: 'The Invented One'}],
    ['writes more than 160 characters', {persona: 'word '.repeat(40)}],
  ])("is the server's own when the model %s", async (_, override) => {
    const {assistant, stub} = await startAssistant();
    stub.overrides.persona = override;
    expect(await assistant.getPersona(PERSONA_REQUEST)).toEqual(
      await ranker.getPersona(PERSONA_REQUEST),
    );
  });
});
