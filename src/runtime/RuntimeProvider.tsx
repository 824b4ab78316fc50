import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { Provider as StoreProvider } from 'react-redux';

import type { Services } from '../services/types';
import { RuntimeContext } from './RuntimeContext';
import { type Runtime, startRuntime } from './startRuntime';

interface RuntimeProviderProps {
  services: Services;
  children: ReactNode;
}

/** Renders nothing until the stored records have been read. */
export default function RuntimeProvider({
  services,
  children,
}: RuntimeProviderProps) {
  const [runtime, setRuntime] = useState<Runtime | null>(null);

  useEffect(() => {
    const startup = startRuntime(services);
    startup.then(setRuntime);
    return () => {
      startup.then(({ stop }) => stop());
    };
  }, [services]);

  return (
    runtime && (
      <RuntimeContext value={runtime}>
        <QueryClientProvider client={runtime.queryClient}>
          <StoreProvider store={runtime.store}>{children}</StoreProvider>
        </QueryClientProvider>
      </RuntimeContext>
    )
  );
}
