import { Image } from 'expo-image';
import { View } from 'react-native';
import logo from '../assets/logo.png';

export default function Logo({ size }) {
  return (
    <View aria-hidden>
      <Image source={logo} style={{ width: size, height: size }} />
    </View>
  );
}
