import {SrtLinkForm} from '../forms/SrtLinkForm';
import {BottomSheet} from './BottomSheet';

export const ImportLinkSheet = ({isVisible, onImport, onClose}) => {
  const importEndpoint = endpoint => {
    onClose();
    onImport(endpoint);
  };
  return (
    <BottomSheet isVisible={isVisible} title="Import a profile" onClose={onClose}>
      <SrtLinkForm submitLabel="Import" onSubmit={importEndpoint} />
    </BottomSheet>
  );
};
