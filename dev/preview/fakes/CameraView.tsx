import {useEffect, useImperativeHandle, useRef} from 'react';
import type {CameraViewProps} from '../../../src/types/platform';
import {createCardamomPhoto, drawCardamom} from './cardamomPicture';

const CANVAS_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;

export function CameraView({ref}: CameraViewProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  useEffect(() => drawCardamom(canvasRef.current!), []);
  useImperativeHandle(ref, () => ({capturePhoto: createCardamomPhoto}), []);
  return <canvas ref={canvasRef} style={CANVAS_STYLE} />;
}
