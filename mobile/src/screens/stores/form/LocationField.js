import { skipToken } from '@reduxjs/toolkit/query';
import { memo } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PinSheet } from './PinSheet';
import { useSearchCitiesQuery } from '../../../api/stores';
import { CitySearchSheet } from '../../../components/stores/CitySearch';
import { Icon, ListGroup, ListRow, Notice, useSheet } from '../../../components/ui';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useLocale } from '../../../i18n/LocaleProvider';
import { calculateDistanceKm } from '../../../lib/geo';

const MAX_CITY_RADIUS_KM = 50;

function isInCity(position, city) {
  return calculateDistanceKm(city, position) <= MAX_CITY_RADIUS_KM;
}

const LocationRows = memo(function LocationRows({ control, query }) {
  const { t } = useTranslation();
  const { formatCountry } = useLocale();
  const { openSheet } = useSheet();
  const type = useWatch({ control, name: 'type' });
  // Choosing a city clears the address's "city not found" error.
  const { field: cityField } = useController({ control, name: 'city', rules: { deps: 'address' } });
  const { field: pinField } = useController({ control, name: 'pin' });
  const { data: namedCities = [] } = useSearchCitiesQuery(
    query ? { query, matchPrefix: false } : skipToken,
  );

  const pin = pinField.value;
  const containsPin = (city) => pin !== null && isInCity(pin, city);
  const namedCity = query ? (namedCities.find(containsPin) ?? namedCities[0]) : null;
  const city = cityField.value ?? namedCity;
  const isAddressInOtherCity = namedCity && !namedCities.some((other) => isInCity(other, city));

  function openPinSheet(center, initialPin) {
    openSheet(
      <PinSheet
        storeType={type}
        center={center}
        initialPin={initialPin}
        onSelect={pinField.onChange}
      />,
    );
  }

  function openCitySheet(onSelected) {
    function selectCity(selectedCity) {
      cityField.onChange(selectedCity);
      if (!containsPin(selectedCity)) pinField.onChange(null);
      onSelected?.(selectedCity);
    }
    openSheet(<CitySearchSheet title={t('storeForm.cityQuestion')} onSelect={selectCity} />);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          hasChevron
          icon="business-outline"
          title={city?.name ?? t('storeForm.chooseCity')}
          subtitle={
            city?.country && [city.region, formatCountry(city.country)].filter(Boolean).join(', ')
          }
          onPress={() => openCitySheet()}
        />
        <ListRow
          hasChevron
          icon="location-outline"
          title={pin ? t('storeForm.movePin') : t('storeForm.setPin')}
          subtitle={pin ? t('storeForm.pinSet') : t('storeForm.pinMissing')}
          trailing={pin && <Icon name="checkmark-circle" size={24} color="primary" />}
          onPress={() =>
            pin || city ? openPinSheet(pin ?? city, pin) : openCitySheet(openPinSheet)
          }
        />
      </ListGroup>
      {isAddressInOtherCity && (
        <Notice
          tone="warning"
          message={t('storeForm.addressInOtherCity', {
            addressCity: namedCity.name,
            city: city.name,
          })}
        />
      )}
      {pin && city && !containsPin(city) && (
        <Notice tone="warning" message={t('storeForm.pinFarFromCity', { city: city.name })} />
      )}
    </>
  );
});

/** Shows the city that the address names, lets the user choose another, and sets the pin. */
export function LocationField({ control }) {
  const address = useWatch({ control, name: 'address' });
  const query = useDebouncedValue(address.trim());
  return <LocationRows control={control} query={query} />;
}
