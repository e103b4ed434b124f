import {createContext, useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

const BASE_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 50;

export const ToastContext = createContext(null);
export const VisibleToastContext = createContext(null);

export const ToastProvider = ({children}) => {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = BASE_DURATION_MS + toast.message.length * DURATION_PER_CHARACTER_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      <VisibleToastContext value={toast}>{children}</VisibleToastContext>
    </ToastContext>
  );
};
