import { registerRootComponent } from 'expo';
// Defines the background task, which the system may start with no screen mounted.
import '@platform/backgroundTask';
import { App } from './App';

registerRootComponent(App);
