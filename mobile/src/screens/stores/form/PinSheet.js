import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LARGE_PIN_HEIGHT, StorePin } from '../../../components/stores/StorePin';
import { useLocationFailure } from '../../../components/stores/useLocationFailure';
import { AppText, Button, Row, Sheet, useBottomInset, useSheet } from '../../../components/ui';
import { buildRegion, calculateDistanceKm } from '../../../lib/geo';
import { useServices } from '../../../services/ServicesContext';
import { radii, spacing } from '../../../theme';

const CITY_WIDTH_KM = 5;
const STREET_WIDTH_KM = 0.4;
// The map reports a slightly different center after its first layout.
const MIN_MOVE_KM = 0.1;

/** The pin stays in the middle while the user moves the map under it. */
export function PinSheet({ storeType, center, initialPin, onSelect }) {
  const { t } = useTranslation();
  const { MapView, location } = useServices();
  const { closeSheet } = useSheet();
  const showLocationFailure = useLocationFailure();
  const bottomInset = useBottomInset();
  const mapRef = useRef(null);
  const [pin, setPin] = useState(initialPin);
  const [isLocating, setIsLocating] = useState(false);

  function handleRegionChange({ lat, lng }) {
    if (pin || calculateDistanceKm(center, { lat, lng }) > MIN_MOVE_KM) setPin({ lat, lng });
  }

  async function moveToPosition() {
    setIsLocating(true);
    await location.requestPermission();
    const { status, position } = await location.readPosition({ isPrecise: true });
    setIsLocating(false);
    if (!position) return showLocationFailure(status);
    setPin(position);
    mapRef.current?.showRegion(buildRegion(position, STREET_WIDTH_KM));
  }

  function confirmPin() {
    closeSheet();
    onSelect(pin);
  }

  return (
    <Sheet isTall title={t('storeForm.setPin')}>
      <AppText color="onSurfaceVariant">{t('storeForm.pinInstructions')}</AppText>
      <View style={styles.map}>
        <MapView
          ref={mapRef}
          initialRegion={buildRegion(center, initialPin ? STREET_WIDTH_KM : CITY_WIDTH_KM)}
          onRegionChange={handleRegionChange}
        />
        <View aria-hidden style={styles.pin}>
          <StorePin store={{ type: storeType }} height={LARGE_PIN_HEIGHT} />
        </View>
      </View>
      <Row wrap style={{ paddingBottom: bottomInset + spacing.lg }}>
        <Button
          variant="secondary"
          icon="locate"
          label={t('storeForm.imHere')}
          isLoading={isLocating}
          onPress={moveToPosition}
          style={styles.button}
        />
        <Button
          label={t('common.done')}
          disabled={!pin}
          onPress={confirmPin}
          style={styles.button}
        />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  map: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  pin: { marginBottom: LARGE_PIN_HEIGHT, pointerEvents: 'none' },
  button: { flexGrow: 1 },
});
