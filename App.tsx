import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './src/components/app/CrashBoundary';
import { Look } from './src/components/app/Look';
import { SecureOnly } from './src/components/app/SecureOnly';
import { TouchRoot } from './src/components/app/TouchRoot';
import { ServicesContext, type Services } from './src/hooks/useServices';
import { useStartUp } from './src/hooks/useStartUp';
import { Root } from './src/navigation/Root';
import { noteTouch } from './src/services/activity';
import { createQueryClient } from './src/services/queries/client';

export function App({ services }: { services: Services }) {
  // Serves Sign-in. Each session gets a client of its own.
  const [client] = useState(createQueryClient);
  const started = useStartUp();
  if (!started) return null;

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={client}>
        <SafeAreaProvider>
          <TouchRoot onTouch={noteTouch}>
            <Look>
              <CrashBoundary onCrash={services.reportCrash}>
                <SecureOnly>
                  <Root />
                </SecureOnly>
              </CrashBoundary>
            </Look>
          </TouchRoot>
        </SafeAreaProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
