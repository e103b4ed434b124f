import {useContext} from 'react';
import {ToastContext} from '../context/ToastContext';

/** Returns `showToast({message, tone})`. `tone` is info (the default), success, warning or error. */
export function useToast() {
  return useContext(ToastContext);
}
