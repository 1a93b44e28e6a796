import ActionButton from '../../components/common/ActionButton';
import EmptyState from '../../components/common/EmptyState';
import MutedText from '../../components/common/MutedText';
import BottomBar from '../../components/layout/BottomBar';
import Screen from '../../components/layout/Screen';

export default function RenderError({ error, resetErrorBoundary }) {
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message="This screen could not be shown. Your saved packs and readings are safe."
      >
        <MutedText variant="bodySmall" selectable>
          {error.message}
        </MutedText>
      </EmptyState>
      <BottomBar stacked>
        <ActionButton primary onPress={resetErrorBoundary}>
          Back to Dashboard
        </ActionButton>
      </BottomBar>
    </Screen>
  );
}
