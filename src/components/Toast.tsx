import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import {StyleSheet} from 'react-native';

import {useTabBarClearance} from '../hooks/useBottomClearance';
import {colors, glassSurface, radii, spacing} from '../styles/theme';
import {FadeIn} from './FadeIn';
import {InlineMessage} from './InlineMessage';

const DURATION_MS = 6000;

interface Toast {
  message: string;
  tone?: 'warning' | 'info';
  onUndo?: () => void;
}

const ToastContext = createContext<(toast: Toast) => void>(() => undefined);

/** Returns a function that shows a short message above the tab bar, in place of any earlier one. */
export function useToast(): (toast: Toast) => void {
  return useContext(ToastContext);
}

export function ToastProvider({children}: {children: ReactNode}): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const bottom = useTabBarClearance();

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(() => setToast(null), DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function undoAction(): void {
    toast?.onUndo?.();
    setToast(null);
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <FadeIn key={toast.message} style={[styles.position, {bottom}]}>
          <InlineMessage
            message={toast.message}
            tone={toast.tone ?? 'info'}
            action={toast.onUndo && {label: 'Undo', onPress: undoAction}}
            style={styles.toast}
          />
        </FadeIn>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  position: {position: 'absolute', left: spacing.md, right: spacing.md},
  toast: {
    ...glassSurface,
    minHeight: 52,
    borderRadius: radii.lg,
    backgroundColor: colors.toast,
    boxShadow: '0 8px 32px rgba(0, 0, 0, 0.7)',
  },
});
