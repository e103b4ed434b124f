import {useState} from 'react';
import {getLinkErrorText} from '../messages/profileMessages';
import {parseSrtUrl} from '../profiles/parseSrtUrl';

/** `importLink(text)` passes the link's endpoint to `onImport`, or sets `errorText`. */
export function useSrtLinkImport(onImport) {
  const [errorText, setErrorText] = useState(null);

  const importLink = text => {
    let endpoint;
    try {
      endpoint = parseSrtUrl(text);
    } catch (error) {
      setErrorText(getLinkErrorText(error));
      return;
    }
    setErrorText(null);
    onImport(endpoint);
  };

  return {importLink, errorText, clearError: () => setErrorText(null)};
}
