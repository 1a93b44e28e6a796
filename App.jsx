import { KeyboardAvoidingView, StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import Glyph from './src/components/common/Glyph';
import { colors, theme } from './src/config/theme';
import LaunchGate from './src/navigation/LaunchGate';

const paperSettings = { icon: props => <Glyph {...props} /> };

export default function App({ store }) {
  return (
    <Provider store={store}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          {/* Around Paper's portal too, so that dialogs also clear the keyboard. */}
          <KeyboardAvoidingView behavior="padding" style={styles.root}>
            <PaperProvider theme={theme} settings={paperSettings}>
              <StatusBar barStyle="light-content" />
              <LaunchGate />
            </PaperProvider>
          </KeyboardAvoidingView>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Provider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
