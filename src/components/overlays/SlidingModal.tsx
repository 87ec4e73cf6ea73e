import {
  createContext,
  memo,
  useContext,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Animated,
  Modal,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {ModalQueueContext} from '../../context/ModalQueueContext';
import {makeStyles} from '../../theme';
import {KeyboardAvoider} from '../layout/KeyboardAvoider';
import {useModalTransition} from './useModalTransition';

export interface OverlayProps {
  isOpen: boolean;
  /** Called on a tap outside, and on Android's back button. */
  onClose(): void;
}

interface SlidingModalProps extends OverlayProps, PropsWithChildren {
  label: string;
  edge: 'bottom' | 'left';
  panelStyle: StyleProp<ViewStyle>;
}

const IsParentOpenContext = createContext(true);

/** Keeps its last children while `isFrozen`, so that a closing panel's content does not change. */
const Freezable = memo(
  ({children}: PropsWithChildren<{isFrozen: boolean}>) => children,
  (_previousProps, nextProps) => nextProps.isFrozen,
);

/** A panel that slides in over a scrim: the base of the sheets and the drawer. */
export function SlidingModal({
  isOpen: isOpenRequested,
  onClose,
  label,
  edge,
  panelStyle,
  children,
}: SlidingModalProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const slideDimension = edge === 'bottom' ? 'height' : 'width';
  const windowSize = useWindowDimensions();
  const [slideDistance, setSlideDistance] = useState(
    windowSize[slideDimension],
  );
  const isOpen = useContext(IsParentOpenContext) && isOpenRequested;
  const {phase, progress, nestedQueue, finishDismissal} =
    useModalTransition(isOpen);
  // A new interpolation would detach the native animation from its view at each render.
  const offset = useMemo(
    () =>
      progress.interpolate({
        inputRange: [0, 1],
        outputRange: [edge === 'bottom' ? slideDistance : -slideDistance, 0],
      }),
    [progress, edge, slideDistance],
  );

  if (phase === 'hidden') {
    return null;
  }

  const transform = [
    edge === 'bottom' ? {translateY: offset} : {translateX: offset},
  ];

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={phase === 'presented'}
      onRequestClose={() => onClose()}
      onDismiss={finishDismissal}>
      <Animated.View style={[styles.scrim, {opacity: progress}]}>
        <Pressable
          role="button"
          aria-label={t('actions.dismiss')}
          tabIndex={-1}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <KeyboardAvoider style={[styles.frame, styles[edge]]}>
        <Animated.View
          aria-hidden={!isOpen}
          onAccessibilityEscape={onClose}
          onLayout={event =>
            setSlideDistance(event.nativeEvent.layout[slideDimension])
          }
          style={[panelStyle, !isOpen && styles.closing, {transform}]}>
          <ModalQueueContext value={nestedQueue}>
            <IsParentOpenContext value={isOpen}>
              <Freezable isFrozen={!isOpen}>{children}</Freezable>
            </IsParentOpenContext>
          </ModalQueueContext>
        </Animated.View>
      </KeyboardAvoider>
    </Modal>
  );
}

const useStyles = makeStyles(({colors}) => ({
  scrim: {position: 'absolute', inset: 0, backgroundColor: colors.scrim},
  frame: {flex: 1, overflow: 'hidden', pointerEvents: 'box-none'},
  bottom: {justifyContent: 'flex-end'},
  left: {flexDirection: 'row'},
  closing: {pointerEvents: 'none'},
}));
