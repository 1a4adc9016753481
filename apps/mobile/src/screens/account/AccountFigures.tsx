import { LIMITS, type Entitlement, type Profile } from '@evenhand/api';
import { Fragment } from 'react';
import { View } from 'react-native';
import { AppText, Card, Icon } from '../../components';
import { makeStyles, SPACE } from '../../constants/theme';

type AccountFiguresProps = { profile: Profile; entitlement: Entitlement | undefined };

export const AccountFigures = ({ profile, entitlement }: AccountFiguresProps) => {
  const styles = useStyles();
  const freeScansLeft = Math.max(0, LIMITS.freeScans - profile.freeScansUsed);
  const scans = entitlement?.pro
    ? { label: 'Scans a month', value: LIMITS.proScansPerMonth }
    : { label: 'Free scans left', value: entitlement ? freeScansLeft : '–' };
  const figures = [
    { icon: 'scan-outline', ...scans },
    {
      icon: 'document-text-outline',
      label: 'Document credits',
      value: entitlement?.documentCredits ?? '–',
    },
    { icon: 'location-outline', label: 'State', value: profile.state },
  ] as const;

  return (
    <Card style={styles.card}>
      {figures.map(({ icon, label, value }, index) => (
        <Fragment key={icon}>
          {index > 0 && <View style={styles.rule} />}
          <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.figure}>
            <Icon name={icon} size={22} />
            <AppText variant="title">{value}</AppText>
            <AppText variant="caption" color="faint" align="center">
              {label}
            </AppText>
          </View>
        </Fragment>
      ))}
    </Card>
  );
};

const useStyles = makeStyles((palette) => ({
  card: {
    flexDirection: 'row',
    gap: 0,
    marginTop: -SPACE.xxl,
    marginHorizontal: SPACE.gutter,
    paddingHorizontal: SPACE.xs,
  },
  figure: { flex: 1, alignItems: 'center', gap: 2, paddingHorizontal: 2 },
  rule: { alignSelf: 'center', width: 1, height: 40, backgroundColor: palette.hairline },
}));
