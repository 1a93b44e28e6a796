import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal, Text } from 'react-native-paper';
import { colors, sizes } from '../../config/theme';
import ActionButton from './ActionButton';
import MutedText from './MutedText';
import Notice from './Notice';

export default function ConfirmDialog({
  title,
  message,
  problem,
  confirmLabel,
  dismissLabel = 'Cancel',
  canConfirm = true,
  onConfirm,
  onDismiss,
  children,
}) {
  return (
    <Portal>
      {/* A tap beside it is as often meant for the keyboard, or is a second tap. */}
      <Dialog
        visible
        dismissable={false}
        dismissableBackButton
        style={styles.dialog}
        onDismiss={onDismiss}
      >
        <View role="dialog" aria-modal aria-label={title} style={styles.frame}>
          <ScrollView
            tabIndex={0}
            contentContainerStyle={styles.body}
            keyboardShouldPersistTaps="handled"
          >
            <Text variant="headlineSmall" role="heading">
              {title}
            </Text>
            {message && <MutedText>{message}</MutedText>}
            {children}
          </ScrollView>
          <Notice message={problem} />
          <View style={styles.actions}>
            <ActionButton small grow onPress={onDismiss}>
              {dismissLabel}
            </ActionButton>
            <ActionButton
              small
              grow
              primary
              disabled={!canConfirm}
              onPress={onConfirm}
            >
              {confirmLabel}
            </ActionButton>
          </View>
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    // On iOS this is a share of the dialog's own outer layer, so less would clip it.
    maxHeight: '100%',
    flexShrink: 1,
    marginVertical: 16,
    marginHorizontal: 16,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  frame: { flexShrink: 1, gap: 16, marginTop: 0, padding: 20 },
  body: { gap: sizes.gutter },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: sizes.gap },
});
