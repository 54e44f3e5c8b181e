import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { App } from '../App';
import { buildApiUrl } from './apiUrl';
import { createBrowserServices } from './services/browserServices';
import './preview.css';

const MAX_PHONE_WIDTH = 500;

// Playwright sets MATEADA_API_URL to the address of its own server.
const services = createBrowserServices(
  window.MATEADA_API_URL ?? buildApiUrl(window.location.hostname),
);

export function BrowserApp() {
  const { width } = useWindowDimensions();
  return (
    <View style={styles.page}>
      <View style={width > MAX_PHONE_WIDTH ? styles.phoneFrame : styles.fullWindow}>
        <App services={services} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#D9D5C8' },
  fullWindow: { flex: 1, alignSelf: 'stretch', overflow: 'hidden' },
  phoneFrame: { flex: 1, width: 390, maxHeight: 844, borderRadius: 24, overflow: 'hidden' },
});
