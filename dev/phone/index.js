/* global DEBUG_SETTINGS -- written in by babel.config.js */
import 'expo'; // installs TextDecoder and URL
import 'react-native-get-random-values'; // installs crypto.getRandomValues

import { AppRegistry } from 'react-native';

import app from '../../app.json';
import { createApp } from '../../src/createApp.js';
import { createNativeServices } from '../../src/native/createNativeServices.js';
import { push } from './push.js';

const App = createApp({ ...createNativeServices(DEBUG_SETTINGS), push });

AppRegistry.registerComponent(app.name, () => App);
