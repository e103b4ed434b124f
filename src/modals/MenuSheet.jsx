import {useRef} from 'react';
import {ListRow} from '../components/ListRow';
import {BottomSheet} from './BottomSheet';

/** `items` are ListRow props. The chosen `onPress` runs once the sheet is hidden, so it may open another. */
export const MenuSheet = ({isVisible, title, items, onClose}) => {
  const chosenItemRef = useRef(null);

  const chooseItem = item => {
    chosenItemRef.current = item;
    onClose();
  };

  const runChosenItem = () => {
    chosenItemRef.current?.onPress();
    chosenItemRef.current = null;
  };

  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onClose} onHidden={runChosenItem}>
      {items.map(item => (
        <ListRow key={item.label} {...item} onPress={() => chooseItem(item)} />
      ))}
    </BottomSheet>
  );
};
