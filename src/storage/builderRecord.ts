import { z } from 'zod';

import type { AppStore } from '../store';
import type { BuilderState } from '../store/slices/builderSlice';
import type { RecordStore } from './RecordStore';

const RECORD_KEY = 'builder';

const draftSchema = z.object({
  leagueId: z.string().nullable(),
  format: z.object({
    leagueType: z.enum(['dynasty', 'keeper', 'redraft']),
    qbFormat: z.enum(['1QB', 'SF']),
    ppr: z.literal([0, 0.5, 1]),
    tePremium: z.number(),
  }),
  sides: z.array(
    z.object({ teamKey: z.string(), label: z.string().nullable() }),
  ),
  assets: z.array(
    z.object({
      playerId: z.string(),
      name: z.string(),
      position: z.string(),
      fromTeamKey: z.string(),
      toTeamKey: z.string().nullable(),
    }),
  ),
});

const builderSchema: z.ZodType<BuilderState> = z.object({
  sport: z.enum(['NFL', 'MLB']),
  drafts: z.object({ NFL: draftSchema, MLB: draftSchema }),
});

export function readBuilder(
  records: RecordStore,
): Promise<BuilderState | undefined> {
  return records.read(RECORD_KEY, builderSchema);
}

/** Stores the builder's state on every change. Returns the unsubscriber. */
export function persistBuilder(
  store: AppStore,
  records: RecordStore,
): () => void {
  let writtenState = store.getState().builder;
  return store.subscribe(() => {
    const { builder } = store.getState();
    if (builder !== writtenState) {
      writtenState = builder;
      records.write(RECORD_KEY, builder);
    }
  });
}
