import { StyleSheet } from 'react-native';
import { AppText, Gradient, Icon } from '../../components';
import { RADIUS, SPACE } from '../../constants/theme';

export const PaywallHero = ({ message }: { message: string }) => (
  <Gradient name="pro" style={styles.hero}>
    <Icon name="diamond" size={44} color="gold" />
    <AppText variant="hero" color="onFill" align="center">
      Evenhand Pro
    </AppText>
    <AppText color="onFill" align="center">
      {message}
    </AppText>
  </Gradient>
);

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: SPACE.xs, padding: SPACE.xl, borderRadius: RADIUS.sheet },
});
