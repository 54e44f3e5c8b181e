import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** A `ListRow` with a selection mark. Pass `role="radio"` or `role="checkbox"`. */
export function ChoiceRow({ isSelected, ...rowProps }) {
  return (
    <ListRow
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'primary' : 'onSurfaceSubtle'}
          size={26}
        />
      }
      {...rowProps}
    />
  );
}
