import {createStore} from 'zustand/vanilla';

import {clampPercentage} from '../domain/picks';
import {computeSwipeStats, isPersonaDue} from '../domain/tasteMetrics';
import type {UserStore} from '../store/userStore';
import type {ApiClient} from './apiClient';

interface PersonaWriterState {
  isPending: boolean;
  error: unknown;
}

/** Rewrites the persona and archetype after every ten new swipes. */
export class PersonaWriter {
  readonly state = createStore<PersonaWriterState>(() => ({isPending: false, error: null}));

  constructor(
    private readonly api: ApiClient,
    private readonly store: UserStore,
  ) {}

  async rewriteIfDue(): Promise<void> {
    if (this.state.getState().isPending || !isPersonaDue(this.store.getData())) {
      return;
    }
    this.state.setState({isPending: true, error: null});
    try {
      await this.rewrite();
      this.state.setState({isPending: false});
    } catch (error) {
      this.state.setState({isPending: false, error});
    }
  }

  private async rewrite(): Promise<void> {
    const {swipes, tasteProfile} = this.store.getData();
    const swipeStats = computeSwipeStats(swipes, new Date());
    const {persona, archetype, similarity} = await this.api.getPersona({
      genreWeights: tasteProfile.genreWeights,
      swipeStats,
    });
    this.store.update(data => {
      const wasHistoryReplaced = data.swipes[0] !== swipes[0];
      if (wasHistoryReplaced) {
        return data;
      }
      return {
        ...data,
        tasteProfile: {
          ...data.tasteProfile,
          persona,
          archetype,
          archetypeMatch: clampPercentage(similarity),
          exploration: swipeStats.exploration,
          conviction: swipeStats.conviction,
          personaSwipeCount: swipes.length,
          updatedAt: Date.now(),
        },
      };
    });
  }
}
