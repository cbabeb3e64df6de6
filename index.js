import { registerRootComponent } from 'expo';
import { App } from './App';
import { createNativePlatform } from './src/platform/native/createNativePlatform';
import { removeStaleCacheFiles } from './src/platform/native/staleCacheFiles';

const platform = createNativePlatform();

function NativeApp() {
  return <App platform={platform} />;
}

removeStaleCacheFiles();
registerRootComponent(NativeApp);
