import {createContext} from 'react';
import {useUserData} from '../hooks/useUserData';
import {createProfileRepository} from '../profiles/createProfileRepository';

export const ProfilesContext = createContext(null);

export const ProfilesProvider = ({children}) => (
  <ProfilesContext value={useUserData(createProfileRepository)}>{children}</ProfilesContext>
);
