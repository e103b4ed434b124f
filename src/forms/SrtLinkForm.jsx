import {useState} from 'react';
import {Button} from '../components/Button';
import {IconButton} from '../components/IconButton';
import {ScanLinkButton} from '../components/ScanLinkButton';
import {TextField} from '../components/TextField';
import {useServices} from '../hooks/useServices';
import {useSrtLinkImport} from '../hooks/useSrtLinkImport';

/** Takes a typed, pasted or scanned SRT link, and passes its endpoint to `onSubmit`. */
export const SrtLinkForm = ({submitLabel, submitIcon, onSubmit}) => {
  const {clipboard} = useServices();
  const [linkText, setLinkText] = useState('');
  const {importLink, errorText, clearError} = useSrtLinkImport(onSubmit);

  const changeLinkText = text => {
    setLinkText(text);
    clearError();
  };
  const pasteLink = async () => changeLinkText(await clipboard.getText());
  const submitLink = () => importLink(linkText);
  const submitScannedLink = text => {
    setLinkText(text);
    importLink(text);
  };

  return (
    <>
      <TextField
        label="SRT link"
        placeholder="srt://host:port"
        hint="Larix Grove and Haivision Play Pro links work too."
        value={linkText}
        error={errorText}
        inputMode="url"
        returnKeyType="go"
        action={
          <IconButton icon="content-paste" label="Paste" variant="link" onPress={pasteLink} />
        }
        onChangeText={changeLinkText}
        onSubmitEditing={submitLink}
      />
      <Button label={submitLabel} icon={submitIcon} variant="primary" onPress={submitLink} />
      <ScanLinkButton label="Scan QR code" onScan={submitScannedLink} />
    </>
  );
};
