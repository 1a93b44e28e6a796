import { ErrorBoundary } from 'react-error-boundary';
import useAppLifecycle from '../hooks/useAppLifecycle';
import RenderError from '../screens/Recovery/RenderError';
import UnreadableData from '../screens/Recovery/UnreadableData';
import ScreenRouter from './ScreenRouter';

/** Shows no screen that can write until the stored data has been read. */
export default function LaunchGate() {
  const { faults, retry } = useAppLifecycle();
  if (!faults) {
    return null;
  }
  return (
    <ErrorBoundary FallbackComponent={RenderError}>
      {faults.length > 0 ? (
        <UnreadableData faults={faults} onRetry={retry} />
      ) : (
        <ScreenRouter />
      )}
    </ErrorBoundary>
  );
}
