import {useContext} from 'react';
import {StreamActivityContext} from '../context/StreamActivityContext';
import {useStore} from './useStore';

export function useIsStreamActive() {
  return useStore(useContext(StreamActivityContext), ({activeRunCount}) => activeRunCount > 0);
}
