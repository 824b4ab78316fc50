import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ToastContent {
  kind: 'success' | 'error';
  message: string;
}

const toastSlice = createSlice({
  name: 'toast',
  initialState: null as ToastContent | null,
  reducers: {
    toastShown: (_state, action: PayloadAction<ToastContent>) => action.payload,
    toastDismissed: () => null,
  },
});

export const { toastShown, toastDismissed } = toastSlice.actions;
export default toastSlice.reducer;
