import {AppRegistry} from 'react-native';

import {name as appName} from './app.json';
import {nativeAdapters} from './src/adapters/native/nativeAdapters';
import {App} from './src/App';

function Root() {
  return <App adapters={nativeAdapters} apiBaseUrl={process.env.API_BASE_URL} />;
}

AppRegistry.registerComponent(appName, () => Root);
