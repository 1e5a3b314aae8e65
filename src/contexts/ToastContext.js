import {createContext, useContext, useEffect, useState} from 'react';
import {Toast} from '../components/common/Toast';
import {SECOND_MS} from '../utils/time';

const TOAST_DURATION_MS = 5 * SECOND_MS;

const ToastContext = createContext(null);

/** Returns `showToast({message, isError, action: {label, onPress}})`. */
export const useToast = () => useContext(ToastContext);

export const ToastProvider = ({children}) => {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (toast) {
      const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast {...toast} onHide={() => setToast(null)} />}
    </ToastContext>
  );
};
