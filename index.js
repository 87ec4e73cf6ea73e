// Hermes lacks `crypto.getRandomValues` and `Intl.PluralRules`, so the polyfills load first.
import 'react-native-get-random-values';
import 'intl-pluralrules';
import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {createNativePlatform} from './src/platform/createNativePlatform';

const platform = createNativePlatform();

function Root() {
  return <App platform={platform} />;
}

AppRegistry.registerComponent(appName, () => Root);
