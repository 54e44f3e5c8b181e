import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

const MAX_QUERY_LENGTH = 200;

export function SearchField({ label, value, onChangeText, ...inputProps }) {
  const { t } = useTranslation();
  return (
    <TextField
      isFilled
      isLabelHidden
      role="searchbox"
      icon="search-outline"
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            variant="plain"
            icon="close-circle"
            color="onSurfaceSubtle"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...inputProps}
    />
  );
}
