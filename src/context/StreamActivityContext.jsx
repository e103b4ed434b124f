import {createContext, useState} from 'react';
import {createStore} from '../utils/createStore';

/** A store of `{activeRunCount}`: the streams that are connecting, live or reconnecting. */
export const StreamActivityContext = createContext(null);

export const StreamActivityProvider = ({children}) => {
  const [store] = useState(() => createStore({activeRunCount: 0}));
  return <StreamActivityContext value={store}>{children}</StreamActivityContext>;
};
