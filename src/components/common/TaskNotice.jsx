import { StyleSheet, View } from 'react-native';
import { ProgressBar, Text } from 'react-native-paper';
import { sizes } from '../../config/theme';
import Announced from './Announced';
import Notice from './Notice';

/** A long task's progress while it runs, and its problem if it fails. */
export default function TaskNotice({ task: { progress, problem } }) {
  if (!progress) {
    return <Notice message={problem} />;
  }
  return (
    <Announced message={progress.name} style={styles.notice}>
      <Text variant="labelMedium">{progress.name}…</Text>
      <View style={styles.bar}>
        <ProgressBar
          aria-label={progress.name}
          animatedValue={progress.fraction}
          style={styles.bar}
        />
      </View>
    </Announced>
  );
}

const styles = StyleSheet.create({
  notice: { gap: sizes.gap, padding: 4 },
  bar: { height: 8, borderRadius: 4 },
});
