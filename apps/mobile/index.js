// React Native's own URL resolves a relative bundleUrl incorrectly.
import 'react-native-url-polyfill/auto';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';

AppRegistry.registerComponent(appName, () => App);
