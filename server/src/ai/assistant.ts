import type {Catalog} from '../catalog/catalog.js';
import type {RankedPick} from '../ranking/lists.js';
import type {AskRequest, ChatRequest, PersonaRequest, PicksRequest} from '../routes/ai.contract.js';
import {createAnswer} from './ask/answer.js';
import {createSubject} from './ask/subject.js';
import {createChatReply, type ChatReply} from './chat/reply.js';
import type {LanguageModelClient} from './model/client.js';
import {generateAnswer} from './model/modelAnswer.js';
import {generateChatReply} from './model/modelChat.js';
import {generatePersona} from './model/modelPersona.js';
import {generatePicks} from './model/modelPicks.js';
import {createPersona, type Persona} from './persona/persona.js';
import {selectPicks} from './picks.js';

export interface Assistant {
  getPicks(catalog: Catalog, request: PicksRequest): Promise<RankedPick[]>;
  getChatReply(catalog: Catalog, request: ChatRequest): Promise<ChatReply>;
  getAnswer(catalog: Catalog, titleIndex: number, request: AskRequest): Promise<string>;
  getPersona(request: PersonaRequest): Promise<Persona>;
}

/** Without a language model, or when it fails, each method returns the server's own result. */
export function createAssistant(languageModel: LanguageModelClient | null): Assistant {
  return {
    async getPicks(catalog, request) {
      return languageModel
        ? generatePicks(languageModel, catalog, request)
        : selectPicks(catalog, request);
    },
    async getChatReply(catalog, request) {
      return languageModel
        ? generateChatReply(languageModel, catalog, request)
        : createChatReply(catalog, request);
    },
    async getAnswer(catalog, titleIndex, request) {
      const subject = createSubject(catalog, titleIndex, request);
      return languageModel ? generateAnswer(languageModel, subject) : createAnswer(subject);
    },
    async getPersona(request) {
      return languageModel ? generatePersona(languageModel, request) : createPersona(request);
    },
  };
}
