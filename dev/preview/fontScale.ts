import {Dimensions} from 'react-native';
import type {ScaledSize, TextProps} from 'react-native';

// react-native-web has no font scale. This module applies React Native's rules to the page.

interface Fiber {
  return: Fiber | null;
  stateNode: unknown;
  memoizedProps: TextProps | null;
}

// `Text` and `TextInput` have this attribute, and nested `Text` is a span.
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span';
const ANIMATION_ID = 'fontScale';
const MIN_FITTED_SCALE = 0.5;
const FITTED_SCALE_STEP = 0.05;

const getUnscaledDimensions = Dimensions.get;

/** Sets what `useWindowDimensions` returns from the next render on. */
export function setWindowFontScale(fontScale: number): void {
  // The hook needs the same object for as long as the size is unchanged.
  const scaledSizes = new WeakMap<ScaledSize, ScaledSize>();
  Dimensions.get = dimension => {
    const size = getUnscaledDimensions(dimension);
    const scaledSize = scaledSizes.get(size) ?? {...size, fontScale};
    scaledSizes.set(size, scaledSize);
    return scaledSize;
  };
}

/** react-native-web drops the scaling props, so they are read from React's fibers. */
function getTextProps(element: Element): TextProps {
  const [, hostFiber] = Object.entries(element).find(([name]) =>
    name.startsWith('__reactFiber$'),
  ) as [string, Fiber];
  let props: TextProps = {};
  let fiber = hostFiber.return;
  while (fiber && !(fiber.stateNode instanceof Element)) {
    props = {...fiber.memoizedProps, ...props};
    fiber = fiber.return;
  }
  return props;
}

function hasOverflow(element: Element): boolean {
  return (
    element.scrollWidth > element.clientWidth ||
    element.scrollHeight > element.clientHeight + 2
  );
}

/** An animation overrides the size and leaves React's inline styles unchanged. */
function createScaleSetter(element: Element): (scale: number) => void {
  const {fontSize, lineHeight} = getComputedStyle(element);
  return scale =>
    element.animate(
      {
        fontSize: `calc(${fontSize} * ${scale})`,
        lineHeight:
          lineHeight === 'normal' ? 'normal' : `calc(${lineHeight} * ${scale})`,
      },
      {id: ANIMATION_ID, fill: 'forwards'},
    );
}

/**
 * Scales the mounted text by `fontScale`, subject to `allowFontScaling`,
 * `maxFontSizeMultiplier` and `adjustsFontSizeToFit`.
 */
export function scaleMountedText(fontScale: number): void {
  document
    .getAnimations()
    .filter(animation => animation.id === ANIMATION_ID)
    .forEach(animation => animation.cancel());

  // All sizes are read first, because nested text inherits its size.
  const texts = [...document.querySelectorAll(TEXT_SELECTOR)].map(element => {
    const props = getTextProps(element);
    const maxScale =
      props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
    const scale = Math.min(fontScale, maxScale || Infinity);
    return {element, props, scale, setScale: createScaleSetter(element)};
  });
  for (const {scale, setScale} of texts.filter(text => text.scale !== 1)) {
    setScale(scale);
  }
  for (const text of texts.filter(({props}) => props.adjustsFontSizeToFit)) {
    while (text.scale > MIN_FITTED_SCALE && hasOverflow(text.element)) {
      text.scale -= FITTED_SCALE_STEP;
      text.setScale(text.scale);
    }
  }
}
