import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  appendAsset,
  createEmptyDraft,
  createUnnamedSide,
  type Draft,
  type DraftAsset,
  type DraftSide,
  findAdditionProblem,
  reconcileAssets,
} from '../../trade/draft';
import { MAX_TEAM_COUNT, MIN_TEAM_COUNT } from '../../valuation/tradeProblem';
import type { LeagueFormat, Sport } from '../../valuation/types';

/** Each sport has its own draft, so switching sport loses and mixes nothing. */
export interface BuilderState {
  sport: Sport;
  drafts: Record<Sport, Draft>;
}

const STANDARD_SCORING = { qbFormat: '1QB', ppr: 1, tePremium: 0 } as const;

const initialState: BuilderState = {
  sport: 'NFL',
  drafts: {
    NFL: createEmptyDraft({ leagueType: 'dynasty', ...STANDARD_SCORING }),
    MLB: createEmptyDraft({ leagueType: 'redraft', ...STANDARD_SCORING }),
  },
};

/** Wraps an edit of the current sport's draft, and keeps its recipients valid. */
function editDraft<P>(edit: (draft: Draft, payload: P) => void) {
  return (state: BuilderState, action: PayloadAction<P>): void => {
    const draft = state.drafts[state.sport];
    edit(draft, action.payload);
    draft.assets = reconcileAssets(draft);
  };
}

const builderSlice = createSlice({
  name: 'builder',
  initialState,
  selectors: {
    selectSport: state => state.sport,
    selectDraft: state => state.drafts[state.sport],
    selectDrafts: state => state.drafts,
  },
  reducers: {
    builderReset: () => initialState,
    sportSelected(state, action: PayloadAction<Sport>) {
      state.sport = action.payload;
    },
    draftOpened(state, action: PayloadAction<{ sport: Sport; draft: Draft }>) {
      const { sport, draft } = action.payload;
      state.sport = sport;
      state.drafts[sport] = { ...draft, assets: reconcileAssets(draft) };
    },
    /** League drafts hold a user's team names, so they end with the session. */
    leagueDraftsDiscarded(state) {
      for (const draft of Object.values(state.drafts)) {
        if (draft.leagueId !== null) {
          Object.assign(draft, createEmptyDraft(draft.format));
        }
      }
    },
    /** The draft continues in `format`, the league's last known one. */
    leagueDetached(
      state,
      action: PayloadAction<{ leagueId: string; format?: LeagueFormat }>,
    ) {
      const { leagueId, format } = action.payload;
      for (const draft of Object.values(state.drafts)) {
        if (draft.leagueId === leagueId) {
          draft.leagueId = null;
          draft.format = format ?? draft.format;
          draft.sides = draft.sides.map(side => ({ ...side, label: null }));
        }
      }
    },
    assetsCleared: editDraft<void>(draft => {
      draft.assets = [];
      draft.sides = draft.sides.slice(0, MIN_TEAM_COUNT);
    }),
    formatChanged: editDraft<Partial<LeagueFormat>>((draft, changes) => {
      Object.assign(draft.format, changes);
    }),
    sideAdded: editDraft<DraftSide | undefined>((draft, side) => {
      if (draft.sides.length < MAX_TEAM_COUNT) {
        draft.sides.push(side ?? createUnnamedSide(draft.sides));
      }
    }),
    sideRemoved: editDraft<string>((draft, teamKey) => {
      if (draft.sides.length > MIN_TEAM_COUNT) {
        draft.sides = draft.sides.filter(side => side.teamKey !== teamKey);
      }
    }),
    /** Renames a side, or with another `teamKey` exchanges its team. */
    sideReplaced: editDraft<{ teamKey: string; side: DraftSide }>(
      (draft, { teamKey, side }) => {
        draft.sides = draft.sides.map(other =>
          other.teamKey === teamKey ? side : other,
        );
      },
    ),
    assetAdded: editDraft<DraftAsset>((draft, asset) => {
      if (!findAdditionProblem(draft, asset)) {
        draft.assets = appendAsset(draft, asset);
      }
    }),
    assetRemoved: editDraft<string>((draft, playerId) => {
      draft.assets = draft.assets.filter(asset => asset.playerId !== playerId);
    }),
    recipientSelected: editDraft<{ playerId: string; toTeamKey: string }>(
      (draft, { playerId, toTeamKey }) => {
        draft.assets = draft.assets.map(asset =>
          asset.playerId === playerId ? { ...asset, toTeamKey } : asset,
        );
      },
    ),
  },
});

export const {
  assetAdded,
  assetRemoved,
  assetsCleared,
  builderReset,
  draftOpened,
  formatChanged,
  leagueDetached,
  leagueDraftsDiscarded,
  recipientSelected,
  sideAdded,
  sideRemoved,
  sideReplaced,
  sportSelected,
} = builderSlice.actions;
export const { selectDraft, selectDrafts, selectSport } =
  builderSlice.selectors;
export default builderSlice.reducer;
