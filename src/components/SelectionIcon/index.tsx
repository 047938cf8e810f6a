import { Icon } from '../Icon';

/** The state of a checkbox row or a radio row. */
export function SelectionIcon({ isSelected }: { isSelected: boolean }) {
  return (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={26}
      color={isSelected ? 'accent' : 'textMuted'}
    />
  );
}
