import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {lightColors} from '../../../assets/styles/colors';
import {radii, spacing} from '../../../assets/styles/layout';
import {useNow} from '../../hooks/useNow';
import {useServices} from '../../hooks/useServices';
import {useToast} from '../../hooks/useToast';
import {getExpiryText} from '../../messages/sessionMessages';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Card} from '../Card';

const QR_CODE_SIZE = 140;
const CODE_LETTER_SPACING = 6;

export const InviteCard = ({session}) => {
  const {clipboard} = useServices();
  const showToast = useToast();
  const nowMs = useNow();

  const copyInviteLink = () => {
    clipboard.setText(session.inviteUrl);
    showToast({message: 'Invite link copied', tone: 'success'});
  };

  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label="Invite QR code" style={styles.qrCode}>
        <QRCode value={session.inviteUrl} size={QR_CODE_SIZE} />
      </View>
      <AppText
        selectable
        variant="display"
        aria-label={`Session code ${[...session.code].join(' ')}`}
        isCompact
        style={styles.code}>
        {session.code}
      </AppText>
      <AppText variant="label" color="secondaryText">
        {getExpiryText(session, nowMs)}
      </AppText>
      <Button
        label="Copy invite link"
        icon="link-variant"
        isSmall
        onPress={copyInviteLink}
        style={styles.button}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {alignItems: 'center', gap: spacing.xs, paddingVertical: 20},
  // Scanners need dark modules on a light quiet zone in both themes.
  qrCode: {padding: 14, borderRadius: radii.card, backgroundColor: lightColors.card},
  code: {
    marginTop: spacing.xs,
    paddingLeft: CODE_LETTER_SPACING,
    fontSize: 34,
    lineHeight: 42,
    letterSpacing: CODE_LETTER_SPACING,
  },
  button: {marginTop: spacing.sm, paddingHorizontal: 20},
});
