import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useState } from 'react';
import { useServices } from '../../hooks';

/** The page's last non-empty fragment. The navigator drops it when another screen opens, so it is put back on return. */
export function usePageFragment(): string {
  const { pageFragment } = useServices().ports.sharing;
  const isFocused = useIsFocused();
  const [fragment, setFragment] = useState('');

  useLayoutEffect(
    () =>
      pageFragment?.watchValue(value =>
        setFragment(previous => value || previous),
      ),
    [pageFragment],
  );
  useEffect(() => {
    // The navigator writes the address after this effect.
    const timer =
      isFocused && fragment
        ? setTimeout(() => pageFragment?.setValue(fragment))
        : undefined;
    return () => clearTimeout(timer);
  }, [pageFragment, isFocused, fragment]);
  return fragment;
}
