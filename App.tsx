import {View} from 'react-native';
import type {Platform} from './src/types/platform';

export default function App(_props: {platform: Platform}) {
  return <View />;
}
