import { faStar as faStarOutline } from '@fortawesome/free-regular-svg-icons/faStar';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import type { ReactElement } from 'react';
import { IconButton } from './IconButton';
import { getToggleProps } from './toggleProps';

interface StarButtonProps {
  label: string;
  isStarred: boolean;
  onPress: () => void;
  testID: string;
}

export function StarButton({
  isStarred,
  ...buttonProps
}: StarButtonProps): ReactElement {
  return (
    <IconButton
      icon={isStarred ? faStar : faStarOutline}
      color={isStarred ? 'blue' : 'textSecondary'}
      size={24}
      {...getToggleProps(isStarred)}
      {...buttonProps}
    />
  );
}
