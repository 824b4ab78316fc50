import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../runtime/RuntimeContext';
import { reportError } from '../../services/reportError';
import EmptyState from './EmptyState';

interface CrashBoundaryProps {
  children: ReactNode;
}

/** Reports a rendering error and offers to mount `children` again. */
export default function CrashBoundary({ children }: CrashBoundaryProps) {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  return (
    <ErrorBoundary
      onError={error => reportError(crashReporter, error)}
      fallbackRender={({ resetErrorBoundary }) => (
        <View className="flex-1 justify-center bg-page">
          <EmptyState
            icon={CircleAlert}
            tone="negative"
            title={t('failure.crashTitle')}
            hint={t('failure.crashHint')}
            action={{
              label: t('failure.restart'),
              onPress: resetErrorBoundary,
            }}
          />
        </View>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
