import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// Required at run time, because the device modules throw when a browser imports them.
registerRootComponent(
  Platform.OS === 'web' ? require('./BrowserApp').BrowserApp : require('./PhoneApp').PhoneApp,
);
