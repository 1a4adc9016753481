import { useRef, useState } from 'react';
import { Image, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import mark from '../../../assets/mark.png';
import {
  AppText,
  Button,
  Card,
  Column,
  Divider,
  Gradient,
  Icon,
  IconTile,
  Notice,
  Rise,
  Row,
  ScreenFrame,
  TickBox,
  TitleBlock,
} from '../../components';
import { DISCLAIMER } from '../../constants/disclaimer';
import { makeStyles, RADIUS, SPACE } from '../../constants/theme';
import type { SignedOutScreenProps } from '../../navigation/routes';
import { useSessionStore } from '../../stores/sessionStore';

const BENEFITS = [
  {
    icon: 'scan-outline',
    title: 'Check before you sign',
    caption: 'Risky clauses, in plain words',
  },
  {
    icon: 'briefcase-outline',
    title: 'Get ready for court',
    caption: 'Steps and papers for your case',
  },
  {
    icon: 'alarm-outline',
    title: 'Keep every deadline',
    caption: 'Reminders before each due date',
  },
] as const;

export const WelcomeScreen = ({ navigation }: SignedOutScreenProps<'Welcome'>) => {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const sessionExpired = useSessionStore((session) => session.userId !== null);
  const [disclaimerAcceptedAt, setAcceptedAt] = useState<string | null>(null);
  const page = useRef<ScrollView>(null);

  const accept = (accepted: boolean) => {
    setAcceptedAt(accepted ? new Date().toISOString() : null);
    // On a small phone the button is below the fold.
    page.current?.scrollToEnd({ animated: false });
  };

  return (
    <ScreenFrame statusBarFill="deepTeal">
      <Gradient name="hero" style={styles.fill}>
        <ScrollView
          ref={page}
          contentContainerStyle={[
            styles.content,
            { paddingTop: top + SPACE.xl, paddingBottom: bottom + SPACE.xl },
          ]}
        >
          <Column gap="xs" align="center" style={styles.brand}>
            <View style={[styles.tile, styles.logo]}>
              <Image aria-hidden source={mark} style={styles.mark} />
            </View>
            <AppText role="heading" variant="display" color="onFill" style={styles.name}>
              Evenhand
            </AppText>
            <AppText variant="lead" color="onFillSoft" align="center">
              Know where you stand.
            </AppText>
          </Column>

          {sessionExpired && (
            <Notice
              tone="amber"
              title="Your session has ended"
              message="Sign in with the same email to pick up where you left off."
            />
          )}

          <Column>
            {BENEFITS.map(({ icon, ...text }, index) => (
              <Rise key={icon} delayMs={index * 200}>
                <Row gap="lg">
                  <View style={styles.tile}>
                    <Icon name={icon} size={22} color="onFill" />
                  </View>
                  <TitleBlock variant="cardTitle" color="onFill" {...text} />
                </Row>
              </Rise>
            ))}
          </Column>

          <Column gap="lg">
            <Card style={styles.disclaimer}>
              <Row>
                <IconTile icon="shield-checkmark" size={36} />
                <TitleBlock variant="cardTitle" title="Information, not advice" />
              </Row>
              <AppText variant="caption" color="soft">
                {DISCLAIMER}
              </AppText>
              <Divider />
              <TickBox
                label="I understand and accept"
                value={disclaimerAcceptedAt !== null}
                onChange={accept}
              />
            </Card>
            <Button
              label="Sign in with email"
              kind={disclaimerAcceptedAt ? 'amber' : 'glass'}
              size="large"
              disabled={!disclaimerAcceptedAt}
              onPress={() =>
                disclaimerAcceptedAt && navigation.navigate('SignInEmail', { disclaimerAcceptedAt })
              }
              style={styles.start}
            />
          </Column>
        </ScrollView>
      </Gradient>
    </ScreenFrame>
  );
};

const useStyles = makeStyles((palette) => ({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACE.xl, paddingHorizontal: SPACE.xl },
  brand: { flexGrow: 1, justifyContent: 'center' },
  tile: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: palette.glass,
  },
  logo: { width: 80, height: 80, marginBottom: SPACE.sm, borderRadius: RADIUS.sheet },
  mark: { width: 52, height: 52 },
  name: { fontSize: 42, lineHeight: 48, letterSpacing: -1 },
  disclaimer: { gap: SPACE.sm, paddingBottom: SPACE.sm },
  start: { borderRadius: RADIUS.card },
}));
