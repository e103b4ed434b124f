import {getCapacityText} from '../../messages/sessionMessages';
import {Banner} from '../Banner';
import {InlineMessage} from '../InlineMessage';
import {SectionHeader} from '../SectionHeader';
import {SkeletonList} from '../SkeletonList';
import {GuestRow} from './GuestRow';

/** `guests` is undefined while they load. */
export const GuestList = ({session, guests, onOpen}) => (
  <>
    <SectionHeader title={`Guests · ${session.guestCount} of ${session.maxGuestCount}`} />
    {!guests && <SkeletonList label="Loading guests" />}
    {guests?.length === 0 && (
      <Banner
        icon="account-clock-outline"
        title="No guests yet"
        message="Send the link or show the QR code. Guests need no account."
      />
    )}
    {guests?.map(guest => (
      <GuestRow key={guest.userId} guest={guest} onPress={() => onOpen(guest)} />
    ))}
    {session.guestLimitReason && <InlineMessage tone="info" message={getCapacityText(session)} />}
  </>
);
