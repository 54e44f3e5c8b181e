import { useDispatch, useSelector } from 'react-redux';

import { ListRow, useActionSheet } from '../../components/ui';
import { preferencesChanged } from '../../state/preferencesSlice';

/** @param {{name: string, title: string, icon: string, labelsByValue: Record<string, string>}} props */
export function PreferenceRow({ name, title, icon, labelsByValue }) {
  const dispatch = useDispatch();
  const { showActions } = useActionSheet();
  const currentValue = useSelector((state) => state.preferences[name]);
  const actions = Object.entries(labelsByValue).map(([value, label]) => ({
    label,
    isSelected: value === currentValue,
    onPress: () => dispatch(preferencesChanged({ [name]: value })),
  }));
  return (
    <ListRow
      hasChevron
      icon={icon}
      title={title}
      subtitle={labelsByValue[currentValue]}
      onPress={() => showActions({ title, actions })}
    />
  );
}
