import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { layoutStyles } from '../components';

interface BrowserSceneProps {
  children: ReactNode;
}

/** Unlike `display: none`, this keeps a recycling list's size and scroll position. */
const HIDDEN_STYLE = { contentVisibility: 'hidden' } as ViewStyle;

/** Mounts a screen when it is first shown, and hides it from paint and focus while it is covered. */
export function BrowserScene({ children }: BrowserSceneProps): ReactElement {
  const isFocused = useIsFocused();
  const [wasShown, setWasShown] = useState(isFocused);
  if (isFocused && !wasShown) {
    setWasShown(true);
  }
  return (
    <View style={[layoutStyles.fill, !isFocused && HIDDEN_STYLE]}>
      {wasShown && children}
    </View>
  );
}
