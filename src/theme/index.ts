export {makeStyles} from '@rneui/themed';
export * from './colors';
export * from './createAppTheme';
export * from './dimensions';
export * from './typography';
export * from './useColors';
