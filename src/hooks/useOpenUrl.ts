import {Linking} from 'react-native';

import {useToast} from '../components/Toast';

/** Returns a function that opens a URL outside the app, and reports a failure. */
export function useOpenUrl(): (url: string) => void {
  const showToast = useToast();
  return url =>
    Linking.openURL(url).catch(() =>
      showToast({message: 'Couldn’t open that link', tone: 'warning'}),
    );
}
