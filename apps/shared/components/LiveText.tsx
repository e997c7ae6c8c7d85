import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef, type ReactElement } from 'react';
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

  const navigation = useContext(NavigationContext);

  // Outside a browser, a Text has no live region that both systems honor.
  useEffect(() => {
    const isChanged = children !== announcedText.current;
    announcedText.current = children;
    if (
      Platform.OS !== 'web' &&
      isChanged &&
      navigation?.isFocused() !== false
    ) {
      AccessibilityInfo.announceForAccessibility(children);
    }
  }, [children, navigation]);

  return (
    <AppText role={role} aria-live="polite" {...textProps}>
      {children}
    </AppText>
  );
}
