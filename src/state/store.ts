import { configureStore } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

import { deviceSlice } from './deviceSlice';
import { serverApi } from './serverApi';

export const store = configureStore({
  reducer: { device: deviceSlice.reducer, [serverApi.reducerPath]: serverApi.reducer },
  middleware: (defaults) =>
    // These checks walk the whole state on each action, and covers pass through as bytes.
    defaults({ immutableCheck: false, serializableCheck: false }).concat(serverApi.middleware),
  // A browser extension must not be handed decrypted titles and captions.
  devTools: false,
});

export type RootState = ReturnType<typeof store.getState>;

export const useAppSelector = useSelector.withTypes<RootState>();
