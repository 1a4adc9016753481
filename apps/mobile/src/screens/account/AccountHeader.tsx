import type { Profile } from '@evenhand/api';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Gradient } from '../../components';
import { makeStyles, RADIUS, SPACE } from '../../constants/theme';
import { useEntitlement } from '../billing/useEntitlement';
import { AccountFigures } from './AccountFigures';

const initialsOf = (name: string): string => {
  const [first = '', ...rest] = name.split(/\s+/).map(([initial]) => initial);
  return (first + (rest.at(-1) ?? '')).toUpperCase();
};

export const AccountHeader = ({ profile }: { profile: Profile }) => {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { data: entitlement } = useEntitlement();

  return (
    <View>
      <Gradient name="account" style={[styles.header, { paddingTop: top + SPACE.xl }]}>
        <View aria-hidden style={styles.avatar}>
          <AppText variant="display" color="onFill" allowFontScaling={false}>
            {initialsOf(profile.displayName ?? '')}
          </AppText>
        </View>
        <AppText role="heading" variant="title" color="onFill" align="center">
          {profile.displayName}
        </AppText>
        <AppText variant="caption" color="onFillSoft" align="center">
          {profile.email}
        </AppText>
        {entitlement && (
          <View style={styles.plan}>
            <AppText variant="overline" color={entitlement.pro ? 'gold' : 'onFill'}>
              {entitlement.pro ? 'Pro plan' : 'Free plan'}
            </AppText>
          </View>
        )}
      </Gradient>
      <AccountFigures profile={profile} entitlement={entitlement} />
    </View>
  );
};

const useStyles = makeStyles((palette) => ({
  header: {
    paddingHorizontal: SPACE.gutter,
    paddingBottom: SPACE.huge,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
  },
  avatar: {
    alignSelf: 'center',
    width: 92,
    height: 92,
    marginBottom: SPACE.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: palette.onFill,
    backgroundColor: palette.glass,
  },
  plan: {
    alignSelf: 'center',
    marginTop: SPACE.sm,
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.shade,
  },
}));
