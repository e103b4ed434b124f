import {useEffect, useRef} from 'react';
import {View} from 'react-native';

export const PlayerView = ({receiver, style}) => {
  const containerRef = useRef(null);

  // An element has one parent, so the view that was given the receiver last shows it.
  useEffect(() => {
    containerRef.current.replaceChildren(...(receiver ? [receiver.canvas] : []));
  }, [receiver]);

  return (
    <View style={style}>
      <div ref={containerRef} className="player-view" data-testid="player-view" />
    </View>
  );
};
