import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import {createServices} from './src/services/createServices';

const services = createServices();

const PhoneApp = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => PhoneApp);

// Android pauses JavaScript timers with the activity, unless a headless task is running.
AppRegistry.registerHeadlessTask(
  'CuelineStreaming',
  () => services.backgroundTask.waitUntilReleased,
);
