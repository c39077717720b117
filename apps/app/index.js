import './src/platform/polyfills';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
import { system } from './src/platform/push/system';

system.listen();
AppRegistry.registerComponent(name, () => App);
