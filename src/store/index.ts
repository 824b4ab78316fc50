import {
  combineReducers,
  configureStore,
  type EnhancedStore,
} from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';

import builder, { type BuilderState } from './slices/builderSlice';
import toast from './slices/toastSlice';

const reducer = combineReducers({ builder, toast });

export type RootState = ReturnType<typeof reducer>;
export type AppStore = EnhancedStore<RootState>;

export function createStore(builderState?: BuilderState): AppStore {
  return configureStore({ reducer, preloadedState: { builder: builderState } });
}

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();
