import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

export type { IconDefinition };

export interface IconProps {
  icon: IconDefinition;
  color: string;
  size?: number;
}

/** A decorative icon. The control or text around it carries the meaning. */
export const Icon = memo(function Icon({
  icon,
  color,
  size = 16,
}: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <FontAwesomeIcon icon={icon} color={color} size={size} />
    </View>
  );
});
