import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { AppText, type AppTextProps } from './AppText';

interface LiveTextProps extends AppTextProps {
  children: string;
  /** An `alert` is also announced when it first appears. */
  role?: 'status' | 'alert';
}

/** Text that screen readers announce when it changes. */
export function LiveText({
  children,
  role = 'status',
  ...textProps
}: LiveTextProps): ReactElement {
  const announcedText = useRef(role === 'alert' ? '' : children);

  // iOS has no live regions.
  useEffect(() => {
    if (Platform.OS === 'ios' && children !== announcedText.current) {
      announcedText.current = children;
      AccessibilityInfo.announceForAccessibility(children);
    }
  }, [children]);

  return (
    <AppText role={role} aria-live="polite" {...textProps}>
      {children}
    </AppText>
  );
}
