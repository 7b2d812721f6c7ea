import { registerRootComponent } from 'expo';
// Other modules run when first used. These must run now: the system may start the background task or deliver a
// notification with no screen mounted, and the splash screen has to be held before anything is drawn.
import '@hooks/useStartup';
import '@platform/alerts/scheduler';
import '@platform/backgroundTask';
import { App } from './App';

registerRootComponent(App);
