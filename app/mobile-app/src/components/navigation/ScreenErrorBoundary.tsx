import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { EmptyState, Screen, ScreenScrollView } from '@/components/ui';
import { commonStrings } from '@/i18n/common.strings';
import { illustrations } from '@/theme/illustrations';

interface ScreenErrorBoundaryProps {
  onBack?: () => void;
  children: ReactNode;
}

/** Keeps a render error inside one route, so that the rest of the app stays usable. */
export function ScreenErrorBoundary({
  onBack,
  children,
}: Readonly<ScreenErrorBoundaryProps>): ReactElement {
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <Screen onBack={onBack}>
          <ScreenScrollView>
            <EmptyState
              illustration={illustrations.compass}
              {...commonStrings.crash}
              action={{ label: commonStrings.retry, onPress: resetErrorBoundary }}
            />
          </ScreenScrollView>
        </Screen>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
