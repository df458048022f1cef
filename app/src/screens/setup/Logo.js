import { Image, StyleSheet } from 'react-native';
import icon from '../../../assets/icon.png';
import { radius, size } from '../../styles/theme';

export function Logo() {
  return <Image aria-hidden source={icon} style={styles.logo} />;
}

const styles = StyleSheet.create({
  logo: { alignSelf: 'center', borderRadius: radius.bar, height: size.disc, width: size.disc },
});
