import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { readBuildConfig } from './src/config/readBuildConfig';
import { createNativeDependencies } from './src/services/createNativeDependencies';

const dependencies = createNativeDependencies(readBuildConfig());

AppRegistry.registerComponent(appName, () => () => createElement(App, { dependencies }));
