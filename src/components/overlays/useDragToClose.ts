import {useRef, useState} from 'react';
import {
  Animated,
  type GestureResponderEvent,
  type ViewProps,
} from 'react-native';

const CLOSE_DISTANCE = 80;

/** Lets a sheet follow a downward drag, and calls `onClose` after a long one. */
export function useDragToClose(onClose: () => void) {
  const [offset] = useState(() => new Animated.Value(0));
  const startY = useRef(0);

  const getDistance = (event: GestureResponderEvent) =>
    Math.max(0, event.nativeEvent.pageY - startY.current);
  const resetOffset = () =>
    Animated.timing(offset, {
      toValue: 0,
      duration: 150,
      useNativeDriver: true,
    }).start();

  const dragHandlers: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: event => {
      startY.current = event.nativeEvent.pageY;
    },
    onResponderMove: event => offset.setValue(getDistance(event)),
    onResponderTerminate: resetOffset,
    onResponderRelease: event => {
      resetOffset();
      if (getDistance(event) > CLOSE_DISTANCE) {
        onClose();
      }
    },
  };

  return {dragHandlers, dragStyle: {transform: [{translateY: offset}]}};
}
