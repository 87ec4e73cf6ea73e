// Hermes lacks `crypto.getRandomValues`, so its polyfill loads before `uuid`.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {registerHeadlessTask} from './src/platform/backgroundTasks';
import {createNativePlatform} from './src/platform/createNativePlatform';
import {runBackgroundSync} from './src/services/session/backgroundSync';

// The app and the headless task can share a runtime, so they share one platform and session.
// This call also registers the handler of background notification events.
const platform = createNativePlatform();

function Root() {
  return <App platform={platform} />;
}

AppRegistry.registerComponent(appName, () => Root);
registerHeadlessTask(() => runBackgroundSync(platform));
