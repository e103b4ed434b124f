import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../components/Button';
import {Card} from '../components/Card';
import {FieldRow} from '../components/FieldRow';
import {InlineMessage} from '../components/InlineMessage';
import {PickerField} from '../components/PickerField';
import {ScanLinkButton} from '../components/ScanLinkButton';
import {SectionHeader} from '../components/SectionHeader';
import {SegmentedControl} from '../components/SegmentedControl';
import {TextField} from '../components/TextField';
import {useServices} from '../hooks/useServices';
import {useSrtLinkImport} from '../hooks/useSrtLinkImport';
import {KEY_LENGTHS} from '../profiles/profileOptions';
import {buildOptions} from '../utils/format';
import {LatencyFields} from './LatencyFields';
import {PassphraseField} from './PassphraseField';

const CALL_MODE_OPTIONS = [
  {value: 'caller', label: 'Caller'},
  {value: 'listener', label: 'Listener'},
];
const KEY_LENGTH_OPTIONS = buildOptions(KEY_LENGTHS, byteCount => `AES-${byteCount * 8}`);

/** `labelPrefix` lets a screen reader tell the fields of two endpoints apart. */
export const EndpointFields = ({form, endpointName, title, labelPrefix}) => {
  const {clipboard} = useServices();
  const [importedEndpoint, setImportedEndpoint] = useState(null);
  const {importLink, errorText} = useSrtLinkImport(endpoint => {
    form.setField(endpointName, endpoint);
    setImportedEndpoint(endpoint);
  });
  const endpoint = form.draft[endpointName];
  const isListener = endpoint.callMode === 'listener';

  const getAccessibleName = label => (labelPrefix ? `${labelPrefix}: ${label}` : label);
  const getChoiceProps = field => form.getChoiceProps(`${endpointName}.${field}`);
  const getTextProps = (field, label) => ({
    label,
    'aria-label': getAccessibleName(label),
    ...form.getTextProps(`${endpointName}.${field}`),
  });
  const hostProps = getTextProps('host', 'Host');
  const portProps = getTextProps('port', 'Port');

  const changeHost = text => {
    // Typed text has the colon before the slashes, so only a paste adds all of them at once.
    const isPastedLink = text.includes('://') && !hostProps.value.includes(':');
    if (isPastedLink) {
      importLink(text);
    } else {
      hostProps.onChangeText(text);
    }
  };

  return (
    <>
      <SectionHeader title={title}>
        <Button
          label="Paste link"
          aria-label={getAccessibleName('Paste link')}
          icon="content-paste"
          variant="link"
          isSmall
          onPress={async () => importLink(await clipboard.getText())}
        />
        <ScanLinkButton
          label="Scan"
          aria-label={getAccessibleName('Scan')}
          variant="link"
          isSmall
          onScan={importLink}
        />
      </SectionHeader>
      <Card>
        <InlineMessage message={errorText} />
        {endpoint === importedEndpoint && !errorText && (
          <InlineMessage tone="success" message="Filled in from the link" />
        )}
        <FieldRow weights={[2, 1]}>
          <TextField
            placeholder={isListener ? '0.0.0.0' : 'Name or IP'}
            inputMode="url"
            hasExternalError
            {...hostProps}
            onChangeText={changeHost}
          />
          <TextField inputMode="numeric" hasExternalError {...portProps} />
        </FieldRow>
        <InlineMessage message={hostProps.error} />
        <InlineMessage message={portProps.error} style={styles.portError} />
        <SegmentedControl
          label={getAccessibleName('Call mode')}
          options={CALL_MODE_OPTIONS}
          {...getChoiceProps('callMode')}
        />
        {isListener && (
          <InlineMessage
            tone="info"
            message="The other side calls this phone. Leave the host empty to listen on every network."
          />
        )}
        <TextField placeholder="Optional" {...getTextProps('streamId', 'Stream ID')} />
        <PassphraseField
          form={form}
          endpointName={endpointName}
          {...getTextProps('passphrase', 'Passphrase')}
        />
        <PickerField
          label="Key length"
          options={KEY_LENGTH_OPTIONS}
          {...getChoiceProps('pbKeyLen')}
        />
        <LatencyFields
          form={form}
          path={`${endpointName}.latencyMs`}
          accessibleName={getAccessibleName('Latency')}
        />
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  portError: {alignSelf: 'flex-end', marginTop: -6},
});
