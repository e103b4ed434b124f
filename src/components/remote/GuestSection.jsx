import {useState} from 'react';
import {View} from 'react-native';

import {useSessionClient} from '../../hooks/useSessionClient';
import {getEndpointText, getSessionErrorText} from '../../messages/sessionMessages';
import {ConfirmActionSheet} from '../../modals/ConfirmActionSheet';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {ListRow} from '../ListRow';
import {SectionHeader} from '../SectionHeader';

const EndpointAddress = ({label, endpoint}) => (
  <View>
    <AppText variant="label" color="secondaryText">
      {label}
    </AppText>
    <AppText selectable>{getEndpointText(endpoint)}</AppText>
  </View>
);

/** The addresses of the guest's slot, and their removal. */
export const GuestSection = ({guest, onRemoved}) => {
  const {host} = useSessionClient();
  const [isConfirming, setIsConfirming] = useState(false);
  const {outbound, inbound} = guest.endpoints;

  return (
    <>
      <SectionHeader title={`Guest · slot ${guest.slotNumber}`} />
      <Card>
        <EndpointAddress label="Sends to" endpoint={outbound} />
        {inbound && <EndpointAddress label="Return feed" endpoint={inbound} />}
        <ListRow
          icon="account-remove-outline"
          label="Remove from session"
          isDestructive
          onPress={() => setIsConfirming(true)}
        />
      </Card>
      <ConfirmActionSheet
        isVisible={isConfirming}
        title={`Remove ${guest.displayName}?`}
        message="Their stream stops and the session locks, so they can’t rejoin. This can’t revoke a passphrase that they received. To be sure, change it on your receiver."
        confirmLabel="Remove guest"
        action={() => host.removeGuest(guest).then(() => onRemoved())}
        getErrorText={getSessionErrorText}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
};
