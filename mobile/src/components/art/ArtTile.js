import { View } from 'react-native';
import Svg from 'react-native-svg';

import { createThemedStyles, radii } from '../../theme';

/** A tinted square. `children` draw in a 200 × 200 box. */
export function ArtTile({ size, children }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.tile}>
      <Svg width={size} height={size} viewBox="0 0 200 200">
        {children}
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.primaryContainer,
  },
}));
