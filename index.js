/* global RELEASE_SETTINGS -- written in by babel.config.js */
import 'expo'; // installs TextDecoder and URL
import 'react-native-get-random-values'; // installs crypto.getRandomValues

import { AppRegistry } from 'react-native';

import app from './app.json';
import { createApp } from './src/createApp.js';
import { createNativeServices } from './src/native/createNativeServices.js';

const App = createApp(createNativeServices(RELEASE_SETTINGS));

AppRegistry.registerComponent(app.name, () => App);
